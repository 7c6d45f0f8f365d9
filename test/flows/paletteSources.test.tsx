import { act, fireEvent, screen } from '@testing-library/react-native';
import { createStripedPng } from '../support/images';
import { getMarker } from '../support/markers';
import { listEditorCodes } from '../support/paletteQueries';
import { STARTER_MARKER_IDS } from '../support/palettes';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

function openScene(ownedMarkerIds = STARTER_MARKER_IDS) {
  return renderApp({
    initialRoute: 'PaletteEditor',
    params: { start: { kind: 'scene', sceneId: 'autumnPath' } },
    ownedMarkerIds,
  });
}

async function openPhoto(codes) {
  const { user, services } = await renderApp({
    initialRoute: 'Palettes',
    ownedMarkerIds: STARTER_MARKER_IDS,
  });
  services.imagePicker.enqueueImage(
    createStripedPng(codes.map(code => getMarker(`copic-sketch:${code}`).hex)),
  );
  await user.press(getButton('Photo'));
  await user.press(getButton('Choose a photo'));
  await screen.findByTestId('color-bands');
  return { user, services };
}

async function pastePaletteText(text) {
  const { user, services } = await renderApp({
    initialRoute: 'PaletteImport',
    ownedMarkerIds: STARTER_MARKER_IDS,
  });
  await services.clipboard.writeText(text);
  await user.press(getButton('Paste'));
  return services;
}

test('asks for markers when fewer than three are usable', async () => {
  await openScene(['copic-sketch:R29', 'copic-sketch:B29', 'copic-sketch:0']);

  expect(screen.getByText('Add markers to build palettes')).toBeOnTheScreen();
});

test('labels a colour that has no good match', async () => {
  await openScene(['copic-sketch:V17', 'copic-sketch:RV25', 'copic-sketch:BG09']);

  expect(screen.getAllByText(/^No good match · ΔE/)).toHaveLength(3);
});

test('saves a scene under its title', async () => {
  const { user, services } = await openScene();
  await user.press(getButton('Save'));

  await user.press(getButton('Save'));

  expect((await readUserData(services)).palettes).toMatchObject([
    { name: 'Autumn path', source: 'scene' },
  ]);
});

test('builds a scheme around the given base marker', async () => {
  const { user } = await renderApp({
    initialRoute: 'SchemePicker',
    params: { baseMarkerId: 'copic-sketch:B24' },
    ownedMarkerIds: STARTER_MARKER_IDS,
  });

  await user.press(getButton(/^Tetrad/));

  expect(getButton(/^B24.*Base$/)).toBeOnTheScreen();
});

test('finds the markers of a photo', async () => {
  await openPhoto(['B29', 'R29', 'Y15']);

  expect(listEditorCodes().sort()).toEqual(['B29', 'R29', 'Y15']);
});

test('stores no file for a photo', async () => {
  const { services } = await openPhoto(['B29', 'R29', 'Y15']);

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('extracts eight colours from a photo on request', async () => {
  const codes = ['100', 'B24', 'B29', 'G28', 'R29', 'RV02', 'Y15', 'YR04'];
  const { user } = await openPhoto(codes);
  await user.press(getButton('5 colours'));

  await user.press(screen.getByRole('radio', { name: '8 colours' }));

  expect(listEditorCodes().sort()).toEqual(codes);
});

test('counts malformed lines in the import preview', async () => {
  await pastePaletteText('PALETTE v1|Sky|scene\ncopic-sketch:B24|#8ACEF3\nEnjoy!');

  expect(screen.getByText('1 unreadable line skipped.')).toBeOnTheScreen();
});

test('explains that a newer format needs an update', async () => {
  await pastePaletteText('PALETTE v2|Sky|scene\ncopic-sketch:B24|#8ACEF3');

  expect(screen.getByText(/newer version of Nibwise/)).toBeOnTheScreen();
});

test('saves one palette for a double tap on Import', async () => {
  const services = await pastePaletteText('PALETTE v1|Sky|scene\ncopic-sketch:B24|#8ACEF3');
  const importButton = getButton(/^Import/);

  act(() => {
    fireEvent.press(importButton);
    fireEvent.press(importButton);
  });
  await advanceTime(0);

  expect((await readUserData(services)).palettes).toHaveLength(1);
});
