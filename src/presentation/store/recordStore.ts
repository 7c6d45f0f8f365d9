import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  listRecordPhotoNames,
  RECORD_DEFINITIONS,
  type RecordsByType,
  type RecordType,
} from '../../data/storage/recordTypes';
import type { Repository } from '../../data/storage/repository';
import { indexBy } from '../../domain/common/groupBy';
import type { RecordChanges } from '../../domain/entities/recordChanges';

export interface AppliedChange {
  /** Restores the previous records, except those that have been changed again since. */
  undoChange(): void;
  /** Deletes the photos that the change left unused. Call it once undoChange is no longer offered. */
  releasePhotos(): void;
}

/** The records of one type by id. Changes show at once and are stored in the background. */
export interface RecordStore<StoredRecord> extends Omit<
  StoreApi<ReadonlyMap<string, StoredRecord>>,
  'setState'
> {
  applyChanges(changes: RecordChanges<StoredRecord>): AppliedChange;
  saveRecord(record: StoredRecord): AppliedChange;
  deleteRecord(recordId: string): AppliedChange;
}

export type RecordStores = { [Type in RecordType]: RecordStore<RecordsByType[Type]> };

interface RecordStoreDependencies {
  repository: Repository;
  flushWrites: () => void;
  deleteUnusedPhotos: (photoNames: readonly string[]) => void;
}

export function createRecordStore<Type extends RecordType>(
  type: Type,
  { repository, flushWrites, deleteUnusedPhotos }: RecordStoreDependencies,
): RecordStore<RecordsByType[Type]> {
  type Records = ReadonlyMap<string, RecordsByType[Type]>;
  const { getId } = RECORD_DEFINITIONS[type];
  const store = createStore<Records>(() => indexBy(repository.initialData[type], getId));

  function selectRecords(records: Records, recordIds: string[]): RecordsByType[Type][] {
    return recordIds.map(recordId => records.get(recordId)).filter(record => record !== undefined);
  }

  function applyChanges(changes: RecordChanges<RecordsByType[Type]>): AppliedChange {
    const { saved = [], deletedIds = [] } = changes;
    const previousRecords = store.getState();
    const nextRecords = new Map(previousRecords);
    saved.forEach(record => nextRecords.set(getId(record), record));
    deletedIds.forEach(recordId => nextRecords.delete(recordId));
    repository.enqueueChanges(type, changes);
    flushWrites();
    store.setState(nextRecords, true);

    const changedIds = [...saved.map(getId), ...deletedIds];
    return {
      undoChange() {
        const revertedIds = changedIds.filter(
          id => store.getState().get(id) === nextRecords.get(id),
        );
        applyChanges({
          saved: selectRecords(previousRecords, revertedIds),
          deletedIds: revertedIds.filter(id => !previousRecords.has(id)),
        });
      },
      releasePhotos() {
        // A kept photo may be unused by now, but the Undo of that later change still needs it.
        const keptNames = listRecordPhotoNames(type, saved);
        const previousNames = listRecordPhotoNames(
          type,
          selectRecords(previousRecords, changedIds),
        );
        deleteUnusedPhotos(previousNames.filter(photoName => !keptNames.includes(photoName)));
      },
    };
  }

  return {
    ...store,
    applyChanges,
    saveRecord: record => applyChanges({ saved: [record] }),
    deleteRecord: recordId => applyChanges({ deletedIds: [recordId] }),
  };
}

/** Merges changes to several stores into one that is undone as a whole. */
export function combineChanges(changes: readonly AppliedChange[]): AppliedChange {
  return {
    undoChange: () => [...changes].reverse().forEach(change => change.undoChange()),
    releasePhotos: () => changes.forEach(change => change.releasePhotos()),
  };
}
