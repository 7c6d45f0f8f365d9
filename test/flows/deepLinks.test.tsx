import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createIdeaUrl, SETUP_URL, URL_PREFIX } from '../../src/domain/ideas/deepLinks';
import { createLinking } from '../../src/presentation/navigation/linking';
import { createFakeServices } from '../fakes/fakeServices';
import { emitNativeEvent } from '../support/nativeEvents';
import { getButton } from '../support/queries';
import { launchApp, renderApp } from '../support/renderApp';

const SUNSET_URL = createIdeaUrl('sunset');

function createLaunchLinking(initialUrl) {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  return createLinking();
}

function getHeading(name) {
  return screen.getByRole('heading', { name });
}

test('opens the linked idea at launch', async () => {
  await renderApp({ linking: createLaunchLinking(SUNSET_URL) });

  expect(getHeading('Four-marker sunset')).toBeOnTheScreen();
});

test.each([SUNSET_URL, SETUP_URL, createIdeaUrl('unknown')])(
  'has the tabs beneath %s',
  async url => {
    const { user } = await renderApp({ linking: createLaunchLinking(url) });

    await user.press(getButton('Back'));

    expect(screen.getByRole('tab', { name: 'Ideas' })).toBeOnTheScreen();
  },
);

test('opens the brand list from the setup link', async () => {
  await renderApp({ linking: createLaunchLinking(SETUP_URL) });

  expect(getButton(/Copic/)).toBeOnTheScreen();
});

test('opens the tabs from a link without a path', async () => {
  await renderApp({ linking: createLaunchLinking(URL_PREFIX) });

  expect(screen.getByRole('tab', { name: 'Ideas' })).toBeOnTheScreen();
});

test('keeps the current screen beneath a link that arrives while the app runs', async () => {
  const { user } = await renderApp({
    initialRoute: 'Settings',
    linking: createLaunchLinking(null),
  });
  await emitNativeEvent(Linking, 'url', { url: SUNSET_URL });

  await user.press(getButton('Back'));

  expect(getHeading('Settings')).toBeOnTheScreen();
});

test('offers the idea of the day for an unknown ideaId', async () => {
  const { user } = await renderApp({ linking: createLaunchLinking(createIdeaUrl('unknown')) });

  await user.press(getButton('See today’s idea'));

  expect(getHeading('Grey underpainting')).toBeOnTheScreen();
});

test.each([SUNSET_URL, SETUP_URL])('starts onboarding for %s on a fresh install', async url => {
  const { user } = await launchApp(createFakeServices(), { linking: createLaunchLinking(url) });

  await user.press(getButton('Skip'));

  expect(screen.getByRole('tab', { name: 'Ideas' })).toBeOnTheScreen();
});

test('reports the launch link only once', async () => {
  const { getInitialURL } = createLaunchLinking(SUNSET_URL);

  expect([await getInitialURL(), await getInitialURL()]).toEqual([SUNSET_URL, null]);
});
