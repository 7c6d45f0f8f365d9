import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { formatLocalDate } from '../../domain/common/localDate';
import { useServices } from '../store/contexts';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns today's date as `YYYY-MM-DD`, and re-renders when the app is resumed on a new day. */
export function useLocalDate(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => formatLocalDate(clock.getCurrentDate()));
}
