import type { RecordsByType, RecordType } from '../../data/storage/recordTypes';
import { useSession } from '../store/contexts';
import type { RecordStore } from '../store/recordStore';
import { useScreenStore } from './useScreenStore';

export function useRecordStore<Type extends RecordType>(
  type: Type,
): RecordStore<RecordsByType[Type]> {
  return useSession().stores[type];
}

/** Returns all records of `type` by id, in no particular order. */
export function useRecords<Type extends RecordType>(
  type: Type,
): ReadonlyMap<string, RecordsByType[Type]> {
  const { subscribe, getState } = useRecordStore(type);
  return useScreenStore(subscribe, getState);
}

/** Returns one record, and re-renders only when that record changes. */
export function useRecord<Type extends RecordType>(
  type: Type,
  recordId: string | undefined,
): RecordsByType[Type] | undefined {
  const { subscribe, getState } = useRecordStore(type);
  return useScreenStore(subscribe, () =>
    recordId === undefined ? undefined : getState().get(recordId),
  );
}
