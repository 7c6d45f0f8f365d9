import { screen } from '@testing-library/react-native';
import { tapPhoto } from '../support/gestures';
import { createFlatPng } from '../support/images';
import { getMarker } from '../support/markers';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const ownedMarkerIds = ['copic-sketch:B24', 'copic-sketch:B26', 'copic-sketch:B28'];

test("saves a trio from the maker's numbering as a recipe", async () => {
  const { user, services } = await renderApp({ initialRoute: 'Blends', ownedMarkerIds });

  await user.press(getButton('Save as recipe'));
  await user.press(getButton(/^Save/));

  expect((await readUserData(services)).recipes).toMatchObject([
    { title: 'Blend B24, B26, B28', markerIds: ownedMarkerIds },
  ]);
});

test('names the marker that would complete a trio', async () => {
  await renderApp({
    initialRoute: 'MarkerDetail',
    params: { markerId: 'copic-sketch:B26' },
    ownedMarkerIds: ownedMarkerIds.slice(0, 2),
  });

  expect(getButton('B28 Royal Blue, Copic, Would complete this blend')).toBeOnTheScreen();
});

test("shows the trio of Match's best result", async () => {
  const { user, services } = await renderApp({ initialRoute: 'Match', ownedMarkerIds });
  services.imagePicker.enqueueImage(createFlatPng(getMarker('copic-sketch:B26').hex));

  await user.press(getButton('Choose a photo'));
  await tapPhoto();

  expect(screen.getByText('Best trio with B26')).toBeOnTheScreen();
});
