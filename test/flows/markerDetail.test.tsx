import { screen } from '@testing-library/react-native';
import { SNACKBAR_DURATION_MS } from '../../src/presentation/components/app/Snackbar';
import { createFlatPng } from '../support/images';
import { catalog } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

function renderDetail(markerId = 'copic-sketch:B24', ownedMarkerIds = [markerId]) {
  return renderApp({ initialRoute: 'MarkerDetail', params: { markerId }, ownedMarkerIds });
}

async function enterNote(user, note) {
  await user.press(getButton('Refill note'));
  await user.paste(screen.getByLabelText('Note'), note);
}

async function addSwatchPhoto(user, services) {
  services.imagePicker.enqueueImage(createFlatPng('#3A7BD5'));
  await user.press(getButton('Swatch photo'));
  await user.press(getButton('Take a photo'));
  await screen.findByRole('img', { name: 'Your swatch of B24' });
}

function getOwnedSwitch() {
  return screen.getByRole('switch', { name: 'In my collection' });
}

test('copies the hex value', async () => {
  const { user, services } = await renderDetail('ohuhu-honolulu:R210');

  await user.press(getButton('Copy #DE859B'));

  expect(services.clipboard.writeText).toHaveBeenCalledWith('#DE859B');
});

test('lists five alternatives and one equivalent for each other brand', async () => {
  await renderDetail();

  expect(listLabels(/ΔE/)).toHaveLength(5 + catalog.brands.length - 1);
});

test('compares a blender with no colour', async () => {
  await renderDetail('copic-sketch:0');

  expect(listLabels(/ΔE/)).toEqual([]);
});

test('shows the owned darker marker and an unowned lighter one', async () => {
  await renderDetail('copic-sketch:R24', ['copic-sketch:R29']);

  expect(listLabels(/^(Lighter|Darker):/)).toEqual([
    expect.stringMatching(/Copic, Not owned$/),
    'Darker: R29 Lipstick Red, Copic',
  ]);
});

test('blends with the chosen marker', async () => {
  const { user } = await renderDetail('copic-sketch:B24', ['copic-sketch:B28', 'copic-sketch:Y15']);

  await user.press(getButton('Change marker'));
  await user.press(getButton(/^Y15/));

  expect(screen.getByText(/^With Copic Y15: about #/)).toBeOnTheScreen();
});

test('records ownership for the selected series', async () => {
  const { user, services } = await renderDetail('copic-sketch:B24', []);

  await user.press(screen.getByRole('radio', { name: 'Ciao' }));
  await user.press(getOwnedSwitch());

  expect((await readUserData(services)).ownedMarkers).toMatchObject([
    { markerId: 'copic-ciao:B24' },
  ]);
});

test('refuses a refill note of 201 characters', async () => {
  const { user } = await renderDetail();

  await enterNote(user, 'x'.repeat(201));
  await user.press(getButton('Save'));

  expect(screen.getByText('Use at most 200 characters')).toBeOnTheScreen();
});

test('asks before discarding an edited note', async () => {
  const { user } = await renderDetail();

  await enterNote(user, 'Refilled');
  await user.press(getButton('Cancel'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('restores the ink level, note and photo when a removal is undone', async () => {
  const { user, services } = await renderDetail();
  await user.press(screen.getByRole('radio', { name: 'Running out' }));
  await enterNote(user, 'Refilled');
  await user.press(getButton('Save'));
  await addSwatchPhoto(user, services);

  await user.press(getOwnedSwitch());
  await user.press(getButton('Undo'));
  await advanceTime(SNACKBAR_DURATION_MS);

  const [record] = (await readUserData(services)).ownedMarkers;
  expect(record).toMatchObject({ inkLevel: 'low', refillNote: 'Refilled' });
  expect(services.fileSystem.listFilePaths()).toEqual([
    expect.stringContaining(record.swatchPhotoName),
  ]);
});

test('deletes the photo of a removed marker once Undo has expired', async () => {
  const { user, services } = await renderDetail();
  await addSwatchPhoto(user, services);

  await user.press(getOwnedSwitch());
  await advanceTime(SNACKBAR_DURATION_MS);

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
