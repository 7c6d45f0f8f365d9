import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createOwnedMarker, HONOLULU_120 } from '../support/markers';
import { emitNativeEvent } from '../support/nativeEvents';
import { getButton, listLabels } from '../support/queries';
import { renderApp, TABLET_SIZE } from '../support/renderApp';

function renderIdeas(options) {
  return renderApp({ initialRoute: 'Ideas', ownedMarkerIds: HONOLULU_120.markerIds, ...options });
}

function selectCategory(user, name) {
  return user.press(screen.getByRole('radio', { name }));
}

test('opens the idea of the day', async () => {
  const { user } = await renderIdeas();

  await user.press(getButton(/^Idea of the day/));

  expect(screen.getByText('Let the greys dry completely.')).toBeOnTheScreen();
});

test('changes the idea of the day when the app is resumed on a new day', async () => {
  const { services } = await renderIdeas();
  services.clock.getCurrentDate.mockReturnValue(new Date(2027, 0, 9, 0, 1));

  await emitNativeEvent(AppState, 'change', 'active');

  expect(getButton('Idea of the day · 25 min · Jellyfish without lines')).toBeOnTheScreen();
});

test('lists only the ideas of the selected category', async () => {
  const { user } = await renderIdeas();

  await selectCategory(user, 'Challenges');

  expect(getButton(/^Lucky dip/)).toBeOnTheScreen();
  expect(screen.queryByText('Even fill')).toBeNull();
});

test('lists the favourites that the library has', async () => {
  const favoriteIdeas = [{ ideaId: 'sunset' }, { ideaId: 'unknown' }];
  const { user } = await renderIdeas({ userData: { favoriteIdeas } });

  await selectCategory(user, 'Favourites');

  expect(listLabels(/ min/)).toEqual(['Four-marker sunset · Easy · 20 min · Favourite']);
});

test('returns to all ideas from the empty favourites', async () => {
  const { user } = await renderIdeas();
  await selectCategory(user, 'Favourites');

  await user.press(getButton('Browse ideas'));

  expect(getButton(/^Idea of the day/)).toBeOnTheScreen();
});

test('opens a palette from the collection in the palette editor', async () => {
  const { user } = await renderIdeas();
  await selectCategory(user, 'Palettes');

  await user.press(screen.getAllByRole('button', { name: /Triad/ })[0]);

  expect(getButton('Regenerate')).toBeEnabled();
});

test('asks for more markers when there are too few for palettes', async () => {
  const { user } = await renderIdeas({ ownedMarkerIds: ['copic-sketch:B24'] });

  await selectCategory(user, 'Palettes');

  expect(screen.getByText('Add markers to build palettes')).toBeOnTheScreen();
});

test('leads to setup when nothing is owned', async () => {
  const { user } = await renderIdeas({ ownedMarkerIds: [] });

  await user.press(getButton('Add markers'));

  expect(getButton(/Copic/)).toBeOnTheScreen();
});

test('says so when every marker is dried out', async () => {
  await renderIdeas({
    userData: { ownedMarkers: [createOwnedMarker('copic-sketch:B24', { inkLevel: 'dry' })] },
  });

  expect(screen.getByText(/marked as dried out/)).toBeOnTheScreen();
});

test('shows the selected idea beside the list on a tablet', async () => {
  const { user } = await renderIdeas({ windowSize: TABLET_SIZE });

  await user.press(getButton(/^Wood grain/));

  expect(screen.getByRole('heading', { name: 'Wood grain' })).toBeOnTheScreen();
  expect(getButton(/^Wood grain/)).toBeSelected();
});
