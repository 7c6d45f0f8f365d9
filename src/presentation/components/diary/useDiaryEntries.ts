import { useMemo } from 'react';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { useRecords } from '../../hooks/useRecords';

/** Returns every entry, in no particular order. The array changes only when an entry does. */
export function useDiaryEntries(): readonly DiaryEntry[] {
  const entriesById = useRecords('diaryEntries');
  return useMemo(() => [...entriesById.values()], [entriesById]);
}
