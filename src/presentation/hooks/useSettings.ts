import { useCallback } from 'react';
import { SINGLETON_ID } from '../../data/storage/recordTypes';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/entities/settings';
import { useRecord, useRecordStore } from './useRecords';

export function useSettings(): Settings {
  return useRecord('settings', SINGLETON_ID) ?? DEFAULT_SETTINGS;
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useRecordStore('settings');
  return useCallback(
    changes => {
      store.saveRecord({ ...(store.getState().get(SINGLETON_ID) ?? DEFAULT_SETTINGS), ...changes });
    },
    [store],
  );
}
