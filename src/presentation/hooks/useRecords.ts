import { useStore } from 'zustand';
import type { RecordsByType, RecordType } from '../../data/storage/recordTypes';
import { useSession } from '../store/contexts';
import type { RecordStore } from '../store/recordStore';

export function useRecordStore<Type extends RecordType>(
  type: Type,
): RecordStore<RecordsByType[Type]> {
  return useSession().stores[type];
}

/** Returns all records of `type` by id, in no particular order. */
export function useRecords<Type extends RecordType>(
  type: Type,
): ReadonlyMap<string, RecordsByType[Type]> {
  return useStore(useRecordStore(type));
}

/** Returns one record, and re-renders only when that record changes. */
export function useRecord<Type extends RecordType>(
  type: Type,
  recordId: string | undefined,
): RecordsByType[Type] | undefined {
  return useStore(useRecordStore(type), records =>
    recordId === undefined ? undefined : records.get(recordId),
  );
}
