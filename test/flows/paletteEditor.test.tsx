import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createOwnedMarker, createOwnedMarkers, getMarker } from '../support/markers';
import { listEditorCodes } from '../support/paletteQueries';
import { createSavedPalette, STARTER_MARKER_IDS } from '../support/palettes';
import { getButton, listLabels } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const CODES = ['R29', 'Y15', 'B29'];

function openEditor({ userData = {}, ownedMarkerIds = STARTER_MARKER_IDS } = {}) {
  return renderApp({
    initialRoute: 'PaletteEditor',
    params: { start: { kind: 'saved', paletteId: 'palette1' } },
    ownedMarkerIds,
    userData: { palettes: [createSavedPalette(CODES)], ...userData },
  });
}

test('keeps a locked colour on Regenerate', async () => {
  const { user } = await openEditor();
  await user.press(screen.getByRole('checkbox', { name: 'Lock R29' }));
  await user.press(screen.getByRole('checkbox', { name: 'Lock Y15' }));

  await user.press(getButton('Regenerate'));

  expect(listEditorCodes()).toEqual(['R29', 'Y15', expect.not.stringMatching('B29')]);
});

test('replaces a colour, offering the nearest marker first', async () => {
  const { user } = await openEditor({
    ownedMarkerIds: [...STARTER_MARKER_IDS, 'copic-sketch:R27'],
  });
  await user.press(getButton(/^R29/));
  await user.press(getButton('Replace'));

  await user.press(screen.getAllByRole('button', { name: /ΔE/ })[0]);

  expect(listEditorCodes()).toEqual(['R27', 'Y15', 'B29']);
});

test('adds a colour', async () => {
  const { user } = await openEditor();
  await user.press(getButton('Add a colour'));

  await user.press(getButton(/^YR04/));

  expect(listEditorCodes()).toEqual([...CODES, 'YR04']);
});

test('offers no further colour at the limit of 12', async () => {
  const colors = STARTER_MARKER_IDS.slice(0, 12).map(markerId => ({ markerId }));

  await openEditor({ userData: { palettes: [createSavedPalette([], { colors })] } });

  expect(screen.getByText('A palette holds up to 12 colours')).toBeOnTheScreen();
  expect(screen.queryByText('Add a colour')).not.toBeOnTheScreen();
});

test('removes a colour', async () => {
  const { user } = await openEditor();
  await user.press(getButton(/^B29/));

  await user.press(getButton('Remove from palette'));

  expect(listEditorCodes()).toEqual(['R29', 'Y15']);
});

test('moves a colour from its menu', async () => {
  const { user } = await openEditor();
  await user.press(getButton(/^B29/));

  await user.press(getButton('Move up'));

  expect(listEditorCodes()).toEqual(['R29', 'B29', 'Y15']);
});

test('moves a colour by dragging', async () => {
  await openEditor();

  act(() => fireGestureHandler(getByGestureTestId('draggable-row-0'), [{ translationY: 1000 }]));
  await advanceTime(0);

  expect(listEditorCodes()).toEqual(['Y15', 'B29', 'R29']);
});

test('undoes the last change', async () => {
  const { user } = await openEditor();
  await user.press(getButton('Regenerate'));

  await user.press(getButton('Undo last change'));

  expect(listEditorCodes()).toEqual(CODES);
});

test('leaves the saved palette unchanged until Save', async () => {
  const { user, services } = await openEditor();

  await user.press(getButton('Regenerate'));

  expect((await readUserData(services)).palettes).toEqual([createSavedPalette(CODES)]);
});

test('stores the edited colours on Save', async () => {
  const { user, services } = await openEditor();
  await user.press(getButton(/^B29/));
  await user.press(getButton('Remove from palette'));

  await user.press(getButton('Save'));

  expect(await readUserData(services)).toMatchObject({
    palettes: [createSavedPalette(['R29', 'Y15'])],
    paletteDrafts: [],
  });
});

test('shows L* in the grey view', async () => {
  const { user } = await openEditor();

  await user.press(screen.getByRole('checkbox', { name: 'Grey' }));

  expect(
    screen.getByText(`L* ${Math.round(getMarker('copic-sketch:Y15').lab.l)}`),
  ).toBeOnTheScreen();
});

test('flags neighbours that a vision deficiency makes hard to tell apart', async () => {
  const { user } = await openEditor({
    userData: { palettes: [createSavedPalette(['G28', 'R27'])] },
  });
  await user.press(getButton('Vision'));

  await user.press(screen.getByRole('radio', { name: /Achromatopsia/ }));

  expect(screen.getByText('Hard to tell from R27')).toBeOnTheScreen();
});

test('disables Regenerate with a reason when every marker is in the palette', async () => {
  await openEditor({ ownedMarkerIds: CODES.map(code => `copic-sketch:${code}`) });

  expect(getButton('Regenerate')).toBeDisabled();
  expect(screen.getByText(/no other marker that fits/)).toBeOnTheScreen();
});

describe('when R29 has dried out and B29 has been removed', () => {
  const ownedMarkers = [
    createOwnedMarker('copic-sketch:R29', { inkLevel: 'dry' }),
    ...createOwnedMarkers(['R27', 'Y15', 'B28'].map(code => `copic-sketch:${code}`)),
  ];

  test('marks both', async () => {
    await openEditor({ userData: { ownedMarkers } });

    expect(listLabels(/^R29.*Dried out$|^B29.*Not owned$/)).toHaveLength(2);
  });

  test('replaces one with its nearest marker in one tap', async () => {
    const { user } = await openEditor({ userData: { ownedMarkers } });

    await user.press(getButton('Use R27'));

    expect(listEditorCodes()).toEqual(['R27', 'Y15', 'B29']);
  });
});
