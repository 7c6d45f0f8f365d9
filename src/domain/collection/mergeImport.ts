import { createCustomMarkerId, type CustomMarker } from '../entities/customMarker';
import { type OwnedMarker, type OwnedMarkersById, SINGLE_SOURCE_ID } from '../entities/ownedMarker';
import type { IdGenerator } from '../ports/system';
import type { ImportEntry } from './importRow';
import type { CollectionImport } from './matchImportRows';

export type EntryStatus = 'new' | 'updated' | 'unchanged';

export function getEntryStatus(ownedMarkers: OwnedMarkersById, entry: ImportEntry): EntryStatus {
  const record = ownedMarkers.get(entry.markerId);
  if (!record) {
    return 'new';
  }
  const { inkLevel = record.inkLevel, refillNote = record.refillNote } = entry;
  return inkLevel === record.inkLevel && refillNote === record.refillNote ? 'unchanged' : 'updated';
}

/** The records to save. An import deletes nothing. */
export interface ImportRecords {
  customMarkers: CustomMarker[];
  ownedMarkers: OwnedMarker[];
}

/** Merges the entries into `ownedMarkers` and gives the new custom markers their permanent ids. */
export function mergeImport(
  ownedMarkers: OwnedMarkersById,
  { entries, newCustomMarkers }: Pick<CollectionImport, 'entries' | 'newCustomMarkers'>,
  idGenerator: IdGenerator,
  addedAt: string,
): ImportRecords {
  const customMarkersByProvisionalId = new Map(
    newCustomMarkers.map(marker => [
      marker.id,
      { ...marker, id: createCustomMarkerId(idGenerator.generateId()) },
    ]),
  );

  function createRecord(entry: ImportEntry): OwnedMarker {
    const markerId = customMarkersByProvisionalId.get(entry.markerId)?.id ?? entry.markerId;
    const record = ownedMarkers.get(markerId);
    return {
      ...(record ?? { markerId, sourceIds: [SINGLE_SOURCE_ID], addedAt }),
      inkLevel: entry.inkLevel ?? record?.inkLevel ?? 'full',
      refillNote: entry.refillNote ?? record?.refillNote,
    };
  }

  return {
    customMarkers: [...customMarkersByProvisionalId.values()],
    ownedMarkers: entries
      .filter(entry => getEntryStatus(ownedMarkers, entry) !== 'unchanged')
      .map(createRecord),
  };
}
