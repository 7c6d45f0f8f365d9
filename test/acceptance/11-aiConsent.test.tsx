import { screen } from '@testing-library/react-native';
import { getMarker } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const B24 = getMarker('copic-sketch:B24');

function getAiSwitch() {
  return screen.getByRole('switch', { name: 'AI suggestions' });
}

async function openDisclosure() {
  const app = await renderApp({ initialRoute: 'Settings', ownedMarkerIds: [B24.id] });
  await app.user.press(getAiSwitch());
  return app;
}

test('shows the disclosure before it enables AI', async () => {
  const { services } = await openDisclosure();

  expect(screen.getByRole('heading', { name: 'What leaves your device' })).toBeOnTheScreen();
  expect((await readUserData(services)).settings[0].aiEnabled).toBe(false);
});

test('lists exactly the fields that would be sent', async () => {
  await openDisclosure();

  expect(listLabels(/: /)).toEqual([
    'Brand: Copic',
    'Palette mode: Scene',
    'Scene: Alpine lake',
    `Base marker: B24 · ${B24.hex}`,
    'Owned codes and hex values: 1 marker',
  ]);
});

test('states the age limit', async () => {
  await openDisclosure();

  expect(screen.getByText(/18 or older/)).toBeOnTheScreen();
});

test.each(['Cancel', 'Close'])('leaves AI disabled after %s', async buttonName => {
  const { user } = await openDisclosure();

  await user.press(getButton(buttonName));

  expect(getAiSwitch()).not.toBeChecked();
});

test('keeps the consent after a restart', async () => {
  const { user, services } = await openDisclosure();

  await user.press(getButton('Turn on AI'));
  await restartApp(services, { initialRoute: 'Settings' });

  expect(getAiSwitch()).toBeChecked();
});

test('asks again after AI has been disabled', async () => {
  const { user } = await renderApp({ initialRoute: 'Settings', settings: { aiEnabled: true } });

  await user.press(getAiSwitch());
  await user.press(getAiSwitch());

  expect(getButton('Turn on AI')).toBeOnTheScreen();
});
