import { screen } from '@testing-library/react-native';
import { createSavedPalette } from '../support/palettes';
import { getButton, listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const SUNSET_CODES = ['Y15', 'YR02', 'R85', 'BV08'];
const SUNSET_MARKER_IDS = SUNSET_CODES.map(code => `copic-sketch:${code}`);

function renderSunset(options) {
  return renderApp({
    initialRoute: 'IdeaDetail',
    params: { ideaId: 'sunset' },
    ownedMarkerIds: [...SUNSET_MARKER_IDS, 'copic-sketch:G07'],
    ...options,
  });
}

function toggleFavorite(user) {
  return user.press(screen.getByRole('checkbox', { name: 'Favourite' }));
}

test('lists the owned markers that the idea uses', async () => {
  await renderSunset();

  expect(listLabels(/, Copic/).map(label => label.split(' ')[0])).toEqual(SUNSET_CODES);
});

test('labels a marker that is a poor match', async () => {
  await renderSunset({ ownedMarkerIds: ['copic-sketch:G07'] });

  expect(getButton(/^G07.*No good match/)).toBeOnTheScreen();
});

test('says how many markers are missing', async () => {
  await renderSunset({ ownedMarkerIds: ['copic-sketch:Y15'] });

  expect(screen.getByText(/uses 3 more markers than you have/)).toBeOnTheScreen();
});

test('shows the steps when nothing is owned', async () => {
  await renderSunset({ ownedMarkerIds: [] });

  expect(screen.getByText(/lay yellow along the horizon/)).toBeOnTheScreen();
});

test('opens the markers on the easel', async () => {
  const { user } = await renderSunset();

  await user.press(getButton('Open on the easel'));

  expect(getButton('Close')).toBeOnTheScreen();
  expect(listLabels(/, Copic$/).map(label => label.split(' ')[0])).toEqual(SUNSET_CODES);
});

test('saves the markers as a palette named after the idea', async () => {
  const { user, services } = await renderSunset();

  await user.press(getButton('Save palette'));

  expect((await readUserData(services)).palettes).toMatchObject([
    {
      name: 'Four-marker sunset',
      source: 'idea',
      colors: SUNSET_MARKER_IDS.map(markerId => ({ markerId })),
    },
  ]);
});

test('offers the saved palette in place of saving it twice', async () => {
  const { user } = await renderSunset();

  await user.press(getButton('Save palette'));

  expect(getButton('Open saved palette')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save palette' })).toBeNull();
});

test('asks about the draft of the saved palette before opening it', async () => {
  const name = 'Four-marker sunset';
  const { user } = await renderSunset({
    userData: {
      palettes: [createSavedPalette(SUNSET_CODES, { name })],
      paletteDrafts: [createSavedPalette(['G07'], { name })],
    },
  });

  await user.press(getButton('Open saved palette'));

  expect(getButton('Continue')).toBeOnTheScreen();
});

test('starts a diary entry with the title and markers of the idea', async () => {
  const { user, services } = await renderSunset();

  await user.press(getButton('Start a diary entry'));
  await user.press(getButton(/^Save/));

  expect((await readUserData(services)).diaryEntries).toMatchObject([
    { title: 'Four-marker sunset', markerIds: SUNSET_MARKER_IDS },
  ]);
});

test('stores a favourite', async () => {
  const { user, services } = await renderSunset();

  await toggleFavorite(user);

  expect((await readUserData(services)).favoriteIdeas).toEqual([{ ideaId: 'sunset' }]);
});

test('removes a favourite', async () => {
  const { user, services } = await renderSunset({
    userData: { favoriteIdeas: [{ ideaId: 'sunset' }] },
  });

  await toggleFavorite(user);

  expect((await readUserData(services)).favoriteIdeas).toEqual([]);
});
