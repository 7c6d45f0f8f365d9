import type { CodeNumbering } from '../catalog/codeNumbering';
import type { Catalog } from '../entities/catalog';
import { createCustomMarkerId, type CustomMarker } from '../entities/customMarker';
import { matchBundledRows, type RowMatch, type RowMatchOptions } from './bundledRows';
import { getBrandAndCodeKey, parseCustomMarkerValues } from './customMarkers';
import { findExistingCustomMarker, getCustomMarkerInput, isCustomRow } from './customRows';
import type { ImportEntry, ImportRow, RejectedRow, Rejection } from './importRow';

export interface ImportOptions extends RowMatchOptions {
  /** Lines that become custom markers if no marker is found for them. */
  customLineNumbers?: ReadonlySet<number>;
}

export interface CollectionImport {
  /** One per marker, in order of first appearance. */
  entries: ImportEntry[];
  rejectedRows: RejectedRow[];
  /** The custom markers that `entries` need and the catalog lacks. Their ids are provisional. */
  newCustomMarkers: CustomMarker[];
  unownedRowCount: number;
  /** The series chosen for the rows that name none, one item per row. */
  assumedSeriesIds: string[];
  /** Set when the numbering decided the marker of at least one row. */
  decidingNumbering?: CodeNumbering;
}

/** Matches an existing custom marker, or adds one to `newMarkersById` if `canCreate`. */
function matchCustomRow(
  catalog: Catalog,
  row: ImportRow,
  canCreate: boolean,
  newMarkersById: Map<string, CustomMarker>,
): RowMatch | Rejection | undefined {
  const input = getCustomMarkerInput(catalog, row);
  const existingMarker = findExistingCustomMarker(catalog, input);
  if (existingMarker) {
    return { markerId: existingMarker.id };
  }
  const values = canCreate ? parseCustomMarkerValues(input) : undefined;
  if (!values) {
    return undefined;
  }
  const id = createCustomMarkerId(getBrandAndCodeKey(values));
  const marker = newMarkersById.get(id) ?? { id, ...values };
  newMarkersById.set(id, marker);
  return marker.hex === values.hex ? { markerId: id } : { cause: 'conflictingDuplicate' };
}

/** Returns `entry` with the values of `row`, or undefined when the two contradict each other. */
function mergeRow(
  entry: ImportEntry,
  { inkLevel, refillNote }: ImportRow,
): ImportEntry | undefined {
  const merged = { ...(inkLevel && { inkLevel }), ...(refillNote && { refillNote }), ...entry };
  const hasConflict =
    (inkLevel && inkLevel !== merged.inkLevel) || (refillNote && refillNote !== merged.refillNote);
  return hasConflict ? undefined : merged;
}

/** Every owned row ends up in `entries` or in `rejectedRows`. */
export function matchImportRows(
  catalog: Catalog,
  rows: readonly ImportRow[],
  options: ImportOptions,
): CollectionImport {
  const ownedRows = rows.filter(row => row.isOwned);
  const bundledRows = ownedRows.filter(row => !isCustomRow(row));
  const bundledMatches = matchBundledRows(catalog, bundledRows, options);
  const newMarkersById = new Map<string, CustomMarker>();

  function matchRow(row: ImportRow): RowMatch | Rejection {
    const match = bundledMatches.get(row) ?? { cause: 'invalidCustomMarker' };
    if ('markerId' in match) {
      return match;
    }
    const canCreate = isCustomRow(row) || Boolean(options.customLineNumbers?.has(row.lineNumber));
    return matchCustomRow(catalog, row, canCreate, newMarkersById) ?? match;
  }

  const entriesById = new Map<string, ImportEntry>();
  const rejectedRows: RejectedRow[] = [];
  const matches: RowMatch[] = [];
  for (const row of ownedRows) {
    const match = row.rejection ?? matchRow(row);
    if ('cause' in match) {
      rejectedRows.push({ ...row, ...match });
      continue;
    }
    matches.push(match);
    const { markerId } = match;
    const entry = mergeRow(entriesById.get(markerId) ?? { markerId }, row);
    if (entry) {
      entriesById.set(markerId, entry);
    } else {
      rejectedRows.push({ ...row, cause: 'conflictingDuplicate' });
    }
  }
  return {
    entries: [...entriesById.values()],
    rejectedRows,
    newCustomMarkers: [...newMarkersById.values()],
    unownedRowCount: rows.length - ownedRows.length,
    assumedSeriesIds: matches.flatMap(match => match.assumedSeriesId ?? []),
    decidingNumbering: matches.find(match => match.decidingNumbering)?.decidingNumbering,
  };
}
