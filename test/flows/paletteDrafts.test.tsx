import { screen } from '@testing-library/react-native';
import { listEditorCodes } from '../support/paletteQueries';
import { createSavedPalette, STARTER_MARKER_IDS } from '../support/palettes';
import { getButton } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

async function openTriad() {
  const { user, services } = await renderApp({
    initialRoute: 'SchemePicker',
    ownedMarkerIds: STARTER_MARKER_IDS,
  });
  await user.press(getButton(/^Triad/));
  return { user, services };
}

async function reopenDraft(services) {
  const { user } = await restartApp(services, { initialRoute: 'Palettes' });
  await user.press(getButton(/Unsaved draft/));
  return user;
}

test('continues a draft after a restart', async () => {
  const firstRun = await openTriad();
  await firstRun.user.press(getButton('Regenerate'));
  const expectedCodes = listEditorCodes();
  const user = await reopenDraft(firstRun.services);

  await user.press(getButton('Continue'));

  expect(listEditorCodes()).toEqual(expectedCodes);
});

test('discards a draft after a restart', async () => {
  const { services } = await openTriad();
  const user = await reopenDraft(services);

  await user.press(getButton('Discard'));

  expect(screen.getByText('No palettes yet')).toBeOnTheScreen();
});

test('opens the saved version when its draft is discarded', async () => {
  const { user } = await renderApp({
    initialRoute: 'Palettes',
    userData: {
      palettes: [createSavedPalette(['R29'])],
      paletteDrafts: [createSavedPalette(['B29'])],
    },
  });
  await user.press(getButton(/Unsaved draft/));

  await user.press(getButton('Discard'));

  expect(listEditorCodes()).toEqual(['R29']);
});

test('keeps a draft when another palette is started', async () => {
  const { user, services } = await renderApp({
    initialRoute: 'SchemePicker',
    ownedMarkerIds: STARTER_MARKER_IDS,
    userData: { paletteDrafts: [createSavedPalette(['B29'])] },
  });

  await user.press(getButton(/^Triad/));

  expect((await readUserData(services)).paletteDrafts).toHaveLength(2);
});

test('leaves no draft of an unedited scheme', async () => {
  const { user, services } = await openTriad();

  await user.press(getButton('Back'));

  expect((await readUserData(services)).paletteDrafts).toEqual([]);
});

test('asks before leaving an edited palette', async () => {
  const { user } = await openTriad();
  await user.press(getButton('Regenerate'));

  await user.press(getButton('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('deletes the draft when leaving is confirmed', async () => {
  const { user, services } = await openTriad();
  await user.press(getButton('Regenerate'));
  await user.press(getButton('Back'));

  await user.press(getButton('Discard'));

  expect((await readUserData(services)).paletteDrafts).toEqual([]);
});
