import { resolveMarkers } from '../catalog/resolveMarker';
import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import { INK_LEVELS, type InkLevel, type OwnedMarkersById } from '../entities/ownedMarker';

/** An ink that the user owns, represented by its marker with the most ink left. */
export interface OwnedInk {
  marker: Marker;
  inkLevel: InkLevel;
}

/** The user's markers joined with the catalog. Every list is in catalog order. */
export interface Collection {
  /** Counts markers, including dried-out and unknown ones. */
  ownedCount: number;
  /** Every owned marker that the catalog has. An ink can occur once per series. */
  markers: readonly Marker[];
  /** One marker per owned ink, including dried-out inks and blenders. */
  inks: readonly Marker[];
  /** One marker per ink that is owned, not dried out and not a blender. */
  usableMarkers: readonly Marker[];
  /** Placeholders for owned marker ids that the catalog lacks. */
  unknownMarkers: readonly Marker[];
  ownedInksById: ReadonlyMap<string, OwnedInk>;
}

function hasMoreInk(first: InkLevel, second: InkLevel): boolean {
  return INK_LEVELS.indexOf(first) < INK_LEVELS.indexOf(second);
}

export function createCollection(catalog: Catalog, ownedMarkers: OwnedMarkersById): Collection {
  const markers: Marker[] = [];
  const ownedInksById = new Map<string, OwnedInk>();
  for (const marker of catalog.markers) {
    const inkLevel = ownedMarkers.get(marker.id)?.inkLevel;
    if (inkLevel) {
      markers.push(marker);
      const ownedInk = ownedInksById.get(marker.inkId);
      if (!ownedInk || hasMoreInk(inkLevel, ownedInk.inkLevel)) {
        ownedInksById.set(marker.inkId, { marker, inkLevel });
      }
    }
  }
  const ownedInks = [...ownedInksById.values()];
  const hasUnknownIds = markers.length < ownedMarkers.size;
  const unknownIds = hasUnknownIds
    ? [...ownedMarkers.keys()].filter(id => !catalog.markersById.has(id))
    : [];
  return {
    ownedCount: ownedMarkers.size,
    markers,
    inks: ownedInks.map(({ marker }) => marker),
    usableMarkers: ownedInks
      .filter(({ marker, inkLevel }) => inkLevel !== 'dry' && hasColor(marker))
      .map(({ marker }) => marker),
    unknownMarkers: resolveMarkers(catalog, unknownIds),
    ownedInksById,
  };
}

/** True when the user owns colours and every one of them is dried out. */
export function isEveryColorDry({ inks, usableMarkers }: Collection): boolean {
  return usableMarkers.length === 0 && inks.some(hasColor);
}

/** Returns the user's own marker with the same ink as `marker`, or `marker` when they have none. */
export function preferOwnedMarker(collection: Collection, marker: Marker): Marker {
  return collection.ownedInksById.get(marker.inkId)?.marker ?? marker;
}
