import { screen } from '@testing-library/react-native';
import { tools } from '../../src/infrastructure/i18n/locales/en/tools';
import { createFakeOnDeviceModel } from '../fakes/fakeAi';
import { createFakeServices } from '../fakes/fakeServices';
import { STARTER_MARKER_IDS } from '../support/palettes';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const TAB_NAMES = ['Colours', 'Match', 'Palettes', 'Tools', 'Ideas'];
const NETWORK_API_NAMES = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Replaces the network APIs, and returns a function that lists those called, AI services included. */
function watchNetwork({ aiClient, networkStatus, onDeviceModel }) {
  const globalMocks = Object.fromEntries(NETWORK_API_NAMES.map(name => [name, jest.fn()]));
  Object.assign(globalThis, globalMocks);
  return () =>
    Object.entries({ ...globalMocks, ...aiClient, ...networkStatus, ...onDeviceModel })
      .filter(([, member]) => jest.isMockFunction(member) && member.mock.calls.length > 0)
      .map(([name]) => name);
}

async function openTab(user, name) {
  await user.press(screen.getByRole('tab', { name }));
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

async function visitTools(user) {
  await openTab(user, 'Tools');
  for (const { title } of Object.values(tools.items)) {
    await user.press(getButton(new RegExp(`^${title}`)));
    await advanceTime(1000);
    await user.press(getButton('Back'));
  }
}

async function regeneratePalette(user) {
  await openTab(user, 'Palettes');
  await user.press(getButton('Scheme'));
  await user.press(getButton(/^Triad/));
  await user.press(getButton('Regenerate'));
}

test.each([
  ['down', true],
  ['up', false],
])('makes no request in any tab or tool while the network is %s', async (_, isOffline) => {
  const services = { ...createFakeServices(), onDeviceModel: createFakeOnDeviceModel('available') };
  services.networkStatus.isOffline.mockResolvedValue(isOffline);
  const listNetworkCalls = watchNetwork(services);
  const { user } = await renderApp({ services, ownedMarkerIds: STARTER_MARKER_IDS });

  for (const tabName of TAB_NAMES) {
    await openTab(user, tabName);
  }
  await user.press(getButton('Settings'));
  await user.press(getButton('Back'));
  await visitTools(user);
  await regeneratePalette(user);
  await advanceTime(120_000);

  expect(listNetworkCalls()).toEqual([]);
});
