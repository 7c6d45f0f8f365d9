import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/**
 * Like useSyncExternalStore, but a covered screen or a hidden tab does not re-render until it is
 * focused again. `subscribe` must be stable.
 */
export function useScreenStore<Value>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Value,
): Value {
  // Undefined in a sheet and above the navigator, where every change is visible.
  const navigation = useContext(NavigationContext);
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      if (!navigation) {
        return subscribe(listener);
      }
      const unsubscribers = [
        subscribe(() => navigation.isFocused() && listener()),
        navigation.addListener('focus', listener),
      ];
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeWhileFocused, getSnapshot);
}
