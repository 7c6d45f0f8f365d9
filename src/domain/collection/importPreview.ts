import { convertCustomMarker } from '../catalog/effectiveCatalog';
import { resolveMarker } from '../catalog/resolveMarker';
import { groupBy, indexBy } from '../common/groupBy';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { OwnedMarkersById } from '../entities/ownedMarker';
import type { ImportEntry, RejectedRow } from './importRow';
import type { CollectionImport } from './matchImportRows';
import { type EntryStatus, getEntryStatus } from './mergeImport';

export const PREVIEW_GROUPS = ['new', 'owned', 'rejected'] as const;
export type PreviewGroup = (typeof PREVIEW_GROUPS)[number];

export interface PreviewEntry {
  entry: ImportEntry;
  marker: Marker;
  status: EntryStatus;
}

export interface ImportPreview {
  new: PreviewEntry[];
  /** The entries that change a stored value come first. */
  owned: PreviewEntry[];
  rejected: RejectedRow[];
}

export function createImportPreview(
  catalog: Catalog,
  ownedMarkers: OwnedMarkersById,
  { entries, rejectedRows, newCustomMarkers }: CollectionImport,
): ImportPreview {
  const newMarkers = newCustomMarkers.map(marker =>
    convertCustomMarker(marker, { id: marker.id, name: marker.brandName, seriesIds: [] }),
  );
  const newMarkersById = indexBy(newMarkers, ({ id }) => id);
  const previewEntries = entries.map(entry => ({
    entry,
    marker: newMarkersById.get(entry.markerId) ?? resolveMarker(catalog, entry.markerId),
    status: getEntryStatus(ownedMarkers, entry),
  }));
  const entriesByStatus = groupBy(previewEntries, ({ status }) => status);
  return {
    new: entriesByStatus.get('new') ?? [],
    owned: [...(entriesByStatus.get('updated') ?? []), ...(entriesByStatus.get('unchanged') ?? [])],
    rejected: rejectedRows,
  };
}
