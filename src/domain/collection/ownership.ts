import type { OwnedMarker, OwnedMarkersById } from '../entities/ownedMarker';
import type { RecordChanges } from '../entities/recordChanges';

/** A set, a series, or markers added singly under SINGLE_SOURCE_ID. */
export interface MarkerSource {
  id: string;
  markerIds: readonly string[];
}

/** Adds the markers of `source`. An already owned marker keeps its ink level, note and photo. */
export function addSource(
  ownedMarkers: OwnedMarkersById,
  source: MarkerSource,
  addedAt: string,
): RecordChanges<OwnedMarker> {
  const saved: OwnedMarker[] = [];
  for (const markerId of source.markerIds) {
    const record = ownedMarkers.get(markerId);
    if (!record) {
      saved.push({ markerId, inkLevel: 'full', sourceIds: [source.id], addedAt });
    } else if (!record.sourceIds.includes(source.id)) {
      saved.push({ ...record, sourceIds: [...record.sourceIds, source.id] });
    }
  }
  return { saved };
}

/** Removes `source`, and with it the markers that have no other source. */
export function removeSource(
  ownedMarkers: OwnedMarkersById,
  source: MarkerSource,
): RecordChanges<OwnedMarker> {
  const saved: OwnedMarker[] = [];
  const deletedIds: string[] = [];
  for (const record of findSourceRecords(ownedMarkers, source)) {
    const sourceIds = record.sourceIds.filter(sourceId => sourceId !== source.id);
    if (sourceIds.length > 0) {
      saved.push({ ...record, sourceIds });
    } else {
      deletedIds.push(record.markerId);
    }
  }
  return { saved, deletedIds };
}

/** Returns the owned markers that came with `source`. */
export function findSourceRecords(
  ownedMarkers: OwnedMarkersById,
  source: MarkerSource,
): OwnedMarker[] {
  return source.markerIds.flatMap(markerId => {
    const record = ownedMarkers.get(markerId);
    return record?.sourceIds.includes(source.id) ? [record] : [];
  });
}
