import { act } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Calls the current listeners of a mocked React Native module, such as AppState or Linking. */
export async function emitNativeEvent({ addEventListener }, eventName, payload) {
  const { calls, results } = addEventListener.mock;
  const activeCalls = calls.filter(
    ([name], callIndex) =>
      name === eventName && results[callIndex].value.remove.mock.calls.length === 0,
  );
  act(() => activeCalls.forEach(([, listener]) => listener(payload)));
  await advanceTime(0);
}
