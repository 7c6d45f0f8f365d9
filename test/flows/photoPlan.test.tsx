import { screen } from '@testing-library/react-native';
import { createStripedPng } from '../support/images';
import { getMarker } from '../support/markers';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const ownedMarkerIds = ['copic-sketch:B29', 'copic-sketch:Y15', 'copic-sketch:R29'];

async function openPlan() {
  const [blueHex, yellowHex] = ownedMarkerIds.map(markerId => getMarker(markerId).hex);
  const app = await renderApp({ initialRoute: 'Match', ownedMarkerIds });
  app.services.imagePicker.enqueueImage(createStripedPng([blueHex, blueHex, blueHex, yellowHex]));
  await app.user.press(getButton('Choose a photo'));
  await app.user.press(await screen.findByRole('button', { name: 'See it in my markers' }));
  await screen.findByText('Up to 8 markers');
  return app;
}

test("shows a marker's share of the picture", async () => {
  await openPlan();

  expect(getButton(/^B29/)).toHaveTextContent(/75%$/);
});

test('highlights where a tapped marker goes', async () => {
  const { user } = await openPlan();

  await user.press(getButton(/^Y15/));

  expect(screen.getByRole('img', { name: 'Where Y15 goes' })).toBeOnTheScreen();
});

test('switches to the original photo', async () => {
  const { user } = await openPlan();

  await user.press(screen.getByRole('radio', { name: 'Photo' }));

  expect(screen.getByRole('img', { name: 'Photo' })).toBeOnTheScreen();
});

test('saves the markers as a palette', async () => {
  const { user, services } = await openPlan();

  await user.press(getButton('Save as palette'));

  const [palette] = (await readUserData(services)).palettes;
  expect(palette.colors.map(({ markerId }) => markerId)).toEqual(ownedMarkerIds.slice(0, 2));
});
