import { NativeModules } from 'react-native';
import { networkStatus } from './networkStatus';

// NetInfo's own JavaScript runs as on iOS, the platform where it probes a URL.
jest.mock('react-native', () => {
  const RNCNetInfo = { configure: jest.fn(), getCurrentState: jest.fn() };
  return {
    Platform: { OS: 'ios' },
    NativeModules: { RNCNetInfo },
    TurboModuleRegistry: { getEnforcing: () => RNCNetInfo },
    NativeEventEmitter: jest.fn(() => ({ addListener: jest.fn() })),
  };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
});

test.each([
  [true, false],
  [null, false],
  [false, true],
])('for isConnected %s, isOffline is %s', async (isConnected, expectedResult) => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });

  expect(await networkStatus.isOffline()).toBe(expectedResult);
});

test('does not start the reachability probe', async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });

  await networkStatus.isOffline();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetch).not.toHaveBeenCalled();
});
