import Papa from 'papaparse';
import { isUnknownMarker } from '../../domain/catalog/resolveMarker';
import type { Collection } from '../../domain/collection/collection';
import { groupBy } from '../../domain/common/groupBy';
import { hasColor, isCustomMarker, type Marker } from '../../domain/entities/marker';
import type { OwnedMarkersById } from '../../domain/entities/ownedMarker';
import { formatCustomMarkerLine } from './customMarkerLine';
import { FORMULA_PATTERN } from './formulaGuard';

export const EXPORT_FORMATS = ['csv', 'text'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

const CSV_COLUMNS = ['brand', 'series', 'code', 'name', 'hex', 'ink_level', 'refill_note'];

/** Includes the owned markers that the catalog lacks, so that an export omits nothing. */
export function listExportedMarkers({ markers, unknownMarkers }: Collection): Marker[] {
  return [...markers, ...unknownMarkers];
}

/** Custom and unknown markers have no series name, so the series part of their id is used. */
function getSeriesText(marker: Marker): string {
  return isCustomMarker(marker) || isUnknownMarker(marker)
    ? marker.id.split(':')[0]
    : marker.seriesName;
}

export function formatCollectionCsv(
  markers: readonly Marker[],
  ownedMarkers: OwnedMarkersById,
): string {
  const rows = markers.map(marker => {
    const ownedMarker = ownedMarkers.get(marker.id);
    return [
      marker.brandName,
      getSeriesText(marker),
      marker.code,
      marker.name,
      hasColor(marker) ? marker.hex : '',
      ownedMarker?.inkLevel,
      ownedMarker?.refillNote,
    ];
  });
  return Papa.unparse([CSV_COLUMNS, ...rows], {
    escapeFormulae: FORMULA_PATTERN,
    // Many spreadsheets also split at these, and the rest of the cell could start with a formula.
    quotes: (cell: string) => /[;\t]/.test(cell),
  });
}

/** One line per series, then one line per custom marker. It has no ink levels or notes. */
export function formatCollectionList(markers: readonly Marker[]): string {
  const markersByLabel = groupBy(
    markers.filter(marker => !isCustomMarker(marker)),
    marker => `${marker.brandName} ${getSeriesText(marker)}`.trim(),
  );
  const seriesLines = Array.from(markersByLabel, ([label, seriesMarkers]) => {
    const codes = seriesMarkers.map(marker => marker.code);
    return `${label} (${codes.length}): ${codes.join(', ')}`;
  });
  return [...seriesLines, ...markers.filter(isCustomMarker).map(formatCustomMarkerLine)].join('\n');
}

export function formatCollection(
  format: ExportFormat,
  markers: readonly Marker[],
  ownedMarkers: OwnedMarkersById,
): string {
  return format === 'csv'
    ? formatCollectionCsv(markers, ownedMarkers)
    : formatCollectionList(markers);
}
