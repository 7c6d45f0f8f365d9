import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import { DEFAULT_SETTINGS } from '../../src/domain/entities/settings';
import { createFakeServices } from '../fakes/fakeServices';
import { createOwnedMarkers } from './markers';
import { createNavigationState } from './navigationState';
import { seedUserData } from './storage';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };

/** Starts the whole app on whatever `services` hold, like a launch from the home screen. */
export async function launchApp(
  services,
  { initialRoute, params, linking, windowSize = PHONE_SIZE } = {},
) {
  jest.useFakeTimers();
  const dimensions = { ...windowSize, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const metrics = {
    frame: { x: 0, y: 0, ...windowSize },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };
  services.splashScreen.hideSplashScreen.mockClear();

  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App
        services={services}
        linking={linking}
        initialNavigationState={initialRoute && createNavigationState(initialRoute, params)}
      />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  await waitFor(() => expect(services.splashScreen.hideSplashScreen).toHaveBeenCalled());
  return { services, user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }) };
}

/**
 * Starts the whole app for a user who has finished onboarding.
 * `userData` holds stored records by type; `ownedMarkerIds` is a shorthand for full, single markers.
 */
export async function renderApp({
  services = createFakeServices(),
  ownedMarkerIds = [],
  settings = {},
  userData = {},
  ...launchOptions
} = {}) {
  await seedUserData(services, {
    settings: [{ ...DEFAULT_SETTINGS, onboardingDone: true, ...settings }],
    ownedMarkers: createOwnedMarkers(ownedMarkerIds),
    ...userData,
  });
  return launchApp(services, launchOptions);
}

/** Closes the running app and starts it again on the same storage and files. */
export async function restartApp(services, launchOptions) {
  await advanceTime(0);
  screen.unmount();
  return launchApp(services, launchOptions);
}

/** Advances the fake timers by `milliseconds` and settles pending promises. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
