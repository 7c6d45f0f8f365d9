import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { listEditorCodes } from '../support/paletteQueries';
import { createSavedPalette, STARTER_MARKER_IDS } from '../support/palettes';
import { getButton, listLabels, pressButtons } from '../support/queries';
import { advanceTime, renderApp, TABLET_SIZE } from '../support/renderApp';

function openList({ palettes = [createSavedPalette(['R29', 'B29'])], ...options } = {}) {
  return renderApp({
    initialRoute: 'Palettes',
    ownedMarkerIds: STARTER_MARKER_IDS,
    userData: { palettes },
    ...options,
  });
}

async function chooseMenuAction(label) {
  const { user, services } = await openList();
  await user.press(getButton('More options: Harbour'));
  await user.press(getButton(label));
  return { user, services };
}

function listPaletteNames() {
  return listLabels(/ · Photo · /).map(label => label.split(' · ')[0]);
}

test('renames a palette', async () => {
  const { user } = await chooseMenuAction('Rename');
  await user.paste(screen.getByLabelText('Name'), ' Old  port ');

  await user.press(getButton('Save'));

  expect(listPaletteNames()).toEqual(['Old port']);
});

test('keeps a typed name when the phone is rotated', async () => {
  const { user } = await openList({
    palettes: [
      createSavedPalette(['Y15'], {
        id: 'newer',
        name: 'Meadow',
        createdAt: '2027-01-08T00:00:00.000Z',
      }),
      createSavedPalette(['R29']),
    ],
  });
  await pressButtons(user, 'More options: Harbour', 'Rename');
  await user.paste(screen.getByLabelText('Name'), 'Old port');

  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 844, height: 390 } }));
  await advanceTime(0);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Old port');
});

test('refuses a name of more than 80 characters', async () => {
  const { user } = await chooseMenuAction('Rename');
  await user.paste(screen.getByLabelText('Name'), 'a'.repeat(81));

  await user.press(getButton('Save'));

  expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen();
});

test('duplicates a palette', async () => {
  await chooseMenuAction('Duplicate');

  expect(listPaletteNames().sort()).toEqual(['Harbour', 'Harbour (copy)']);
});

test('restores a deleted palette with Undo', async () => {
  const { user } = await chooseMenuAction('Delete');

  await user.press(getButton('Undo'));

  expect(listPaletteNames()).toEqual(['Harbour']);
});

test.each(['cafe', 'y-15'])('finds one of many palettes by "%s"', async query => {
  const otherPalettes = Array.from({ length: 6 }, (_, index) =>
    createSavedPalette(['R29'], { id: `other${index}` }),
  );
  const { user } = await openList({
    palettes: [...otherPalettes, createSavedPalette(['Y15'], { name: 'Café' })],
  });

  await user.paste(screen.getByRole('searchbox'), query);

  expect(listPaletteNames()).toEqual(['Café']);
});

test('opens a palette beside the list on a tablet', async () => {
  const { user } = await openList({ windowSize: TABLET_SIZE });

  await user.press(getButton(/^Harbour/));

  expect(getButton(/^Harbour/)).toBeSelected();
  expect(listEditorCodes()).toEqual(['R29', 'B29']);
});

test('shows codes and brands on the easel', async () => {
  await chooseMenuAction('Easel');

  expect(listLabels(/^(R29|B29) .*, Copic$/)).toHaveLength(2);
});

test('keeps the screen awake on the easel', async () => {
  const { services } = await chooseMenuAction('Easel');

  expect(services.keepAwake.setEnabled.mock.calls).toEqual([[true]]);
});

test('lets the screen sleep when the easel is closed', async () => {
  const { user, services } = await chooseMenuAction('Easel');

  await user.press(getButton('Close'));

  expect(services.keepAwake.setEnabled).toHaveBeenLastCalledWith(false);
});

test('says so when Undo deletes the open palette', async () => {
  const { user } = await chooseMenuAction('Duplicate');
  await user.press(getButton(/^Harbour \(copy\)/));

  await user.press(getButton('Undo'));

  expect(screen.getByText('This palette was deleted')).toBeOnTheScreen();
});
