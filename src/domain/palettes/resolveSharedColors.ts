import { listMarkersWithCode } from '../catalog/codeLookup';
import { convertHexToLab } from '../color/lab';
import { normalizeCode } from '../common/text';
import { uniqueBy } from '../common/uniqueBy';
import type { Catalog } from '../entities/catalog';
import { MAX_PALETTE_COLOR_COUNT } from '../entities/limits';
import { CUSTOM_SERIES_ID, type Marker } from '../entities/marker';
import type { PaletteColor } from '../entities/palette';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { createPaletteColor } from './paletteColors';
import type { PaletteContext } from './paletteRules';

/** One colour line of a shared palette. */
export interface SharedColor {
  seriesId: string;
  code: string;
  hex: string;
}

export interface ResolvedColor {
  marker: Marker;
  color: PaletteColor;
  /** Present when the code is unknown and `marker` is the nearest usable one by hex. */
  fallback?: { sharedColor: SharedColor; deltaE: number };
}

export interface ResolvedColors {
  resolvedColors: ResolvedColor[];
  skippedCounts: {
    duplicate: number;
    overLimit: number;
    /** Unknown codes for which no usable marker is left. */
    unmatched: number;
  };
}

function findSharedMarker(catalog: Catalog, { seriesId, code }: SharedColor): Marker | undefined {
  if (seriesId === CUSTOM_SERIES_ID) {
    return catalog.markersById.get(`${seriesId}:${code.toLowerCase()}`);
  }
  return listMarkersWithCode(catalog, code).find(marker => marker.seriesId === seriesId);
}

/** Keeps known codes, owned or not. An unknown code gets the nearest usable marker that is still unused. */
export function resolveSharedColors(
  sharedColors: readonly SharedColor[],
  { catalog, usableMarkers }: PaletteContext,
): ResolvedColors {
  const distinctEntries = uniqueBy(
    sharedColors.map(sharedColor => ({
      sharedColor,
      marker: findSharedMarker(catalog, sharedColor),
    })),
    ({ sharedColor, marker }) => marker?.inkId ?? normalizeCode(sharedColor.code) + sharedColor.hex,
  );
  const entries = distinctEntries.slice(0, MAX_PALETTE_COLOR_COUNT);
  const usedInkIds = new Set(entries.map(({ marker }) => marker?.inkId));

  const resolvedColors = entries.flatMap(({ sharedColor, marker }): ResolvedColor[] => {
    if (marker) {
      return [{ marker, color: createPaletteColor(marker) }];
    }
    const targetLab = convertHexToLab(sharedColor.hex);
    const [match] = findNearestMarkers(
      getColorIndex(usableMarkers),
      targetLab,
      1,
      ({ inkId }) => !usedInkIds.has(inkId),
    );
    if (!match) {
      return [];
    }
    usedInkIds.add(match.marker.inkId);
    return [
      {
        marker: match.marker,
        color: { markerId: match.marker.id, targetLab },
        fallback: { sharedColor, deltaE: match.deltaE },
      },
    ];
  });

  return {
    resolvedColors,
    skippedCounts: {
      duplicate: sharedColors.length - distinctEntries.length,
      overLimit: distinctEntries.length - entries.length,
      unmatched: entries.length - resolvedColors.length,
    },
  };
}
