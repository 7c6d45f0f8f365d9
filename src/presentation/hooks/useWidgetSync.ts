import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSession } from '../store/contexts';
import type { Session } from '../store/session';

/** An update reads all stored data, so changes within this interval share one update. */
export const WIDGET_DEBOUNCE_MS = 2000;

const WIDGET_RECORD_TYPES = [
  'ownedMarkers',
  'customMarkers',
  'measuredColors',
  'settings',
] as const;

/** Returns a function that stops the synchronization. */
function startWidgetSync({ services, stores, writeStatusStore, flushWrites }: Session): () => void {
  let isUpdatePending = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function requestUpdate(): void {
    services.widget
      .requestUpdate()
      .catch(error => console.warn('widget.requestUpdate failed; Android retries hourly', error));
  }

  async function runPendingUpdate(): Promise<void> {
    if (!isUpdatePending || writeStatusStore.getState().hasFailed) {
      return;
    }
    isUpdatePending = false;
    if (await flushWrites()) {
      requestUpdate();
    }
  }

  function scheduleUpdate(): void {
    isUpdatePending = true;
    clearTimeout(timer);
    timer = setTimeout(runPendingUpdate, WIDGET_DEBOUNCE_MS);
  }

  const unsubscribers = [
    ...WIDGET_RECORD_TYPES.map(type => stores[type].subscribe(scheduleUpdate)),
    writeStatusStore.subscribe((status, previousStatus) => {
      if (previousStatus.hasFailed && !status.hasFailed) {
        scheduleUpdate();
      }
    }),
  ];
  // Android pauses timers in the background, which is when the widget becomes visible.
  const appStateSubscription = AppState.addEventListener('change', runPendingUpdate);
  // A new session can follow a restore, which replaces the stored data.
  requestUpdate();

  return () => {
    clearTimeout(timer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
    appStateSubscription.remove();
  };
}

/** Redraws the widget once a change to the collection or the settings has reached storage. */
export function useWidgetSync(): void {
  const session = useSession();
  useEffect(() => startWidgetSync(session), [session]);
}
