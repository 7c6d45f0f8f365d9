import { screen } from '@testing-library/react-native';
import { tapPhoto } from '../support/gestures';
import { createFlatPng, createStripedPng } from '../support/images';
import { createOwnedMarker, getMarker } from '../support/markers';
import { getButton, listLabels, pressButtons } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';

const MARKER_ID = 'copic-sketch:B24';
const OTHER_BLUE_ID = 'copic-sketch:B26';
const OFFER = /^Measure the real colour/;
/** Paper and ink under a warm lamp, and the ink divided by the paper in linear RGB. */
const SWATCH_PHOTO = createStripedPng(['#E0D0B0', '#508090']);
const INK_HEX = '#5C9ED2';
const [PAPER_X, INK_X] = [0.25, 0.75];
const MEASURED_COLOR = { inkId: 'copic:B24', hex: INK_HEX, measuredAt: '2027-01-02T12:00:00.000Z' };

function renderDetail({ markerId = MARKER_ID, ...options } = {}) {
  return renderApp({
    initialRoute: 'MarkerDetail',
    params: { markerId },
    ownedMarkerIds: [markerId, OTHER_BLUE_ID],
    ...options,
  });
}

async function photographSwatch(photo = SWATCH_PHOTO) {
  const app = await renderDetail();
  app.services.imagePicker.enqueueImage(photo);
  await app.user.press(getButton(OFFER));
  await app.user.press(getButton('Take a photo'));
  return app;
}

async function measureInk() {
  const app = await photographSwatch();
  await tapPhoto(PAPER_X);
  await tapPhoto(INK_X);
  await app.user.press(getButton('Save measured colour'));
  return app;
}

/** Goes from the marker's detail to Match, and returns the label of the best match for INK_HEX. */
async function findBestMatch({ user, services }) {
  await user.press(getButton('Back'));
  await user.press(screen.getByRole('tab', { name: 'Match' }));
  services.imagePicker.enqueueImage(createFlatPng(INK_HEX));
  await user.press(getButton('Take a photo'));
  await tapPhoto();
  return listLabels(/ΔE/)[0];
}

test('matches another marker to the real ink before it is measured', async () => {
  expect(await findBestMatch(await renderDetail())).toMatch(/^B26/);
});

test('changes the Match result when a measured colour is saved', async () => {
  expect(await findBestMatch(await measureInk())).toMatch(
    /^B24.*Measured, Near identical, ΔE 0\.0$/,
  );
});

test('shows the measured colour in the detail after saving', async () => {
  await measureInk();

  expect(getButton(`Copy ${INK_HEX}`)).toBeOnTheScreen();
});

test('measures from the swatch photo that is already stored', async () => {
  const { services } = await photographSwatch();
  await restartApp(services, { initialRoute: 'MeasureColor', params: { markerId: MARKER_ID } });

  await tapPhoto(PAPER_X);
  await tapPhoto(INK_X);

  expect(screen.getByText(INK_HEX)).toBeOnTheScreen();
});

test('offers no Undo for the first swatch photo', async () => {
  await photographSwatch();

  await screen.findByText('Step 1 of 2: tap the paper');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('offers Undo when the swatch photo is replaced', async () => {
  const { user, services } = await photographSwatch();
  services.imagePicker.enqueueImage(SWATCH_PHOTO);

  await pressButtons(user, 'New photo', 'Take a photo');

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('cannot save when the ink was tapped before the paper', async () => {
  await photographSwatch();

  await tapPhoto(INK_X);
  await tapPhoto(PAPER_X);

  expect(getButton('Save measured colour')).toBeDisabled();
});

test('refuses overexposed paper', async () => {
  await photographSwatch(createStripedPng(['#FFFFFF', '#508090']));

  await tapPhoto(PAPER_X);

  expect(screen.getByText(/^That spot is overexposed/)).toBeOnTheScreen();
});

test('warns about an ink that is far from the catalog colour', async () => {
  await photographSwatch(createStripedPng(['#E0D0B0', '#B03030']));

  await tapPhoto(PAPER_X);
  await tapPhoto(INK_X);

  expect(screen.getByText('Large change')).toBeOnTheScreen();
});

test('asks for another photo when the stored one is missing', async () => {
  const ownedMarkers = [createOwnedMarker(MARKER_ID, { swatchPhotoName: 'missing.jpg' })];
  const { user } = await renderDetail({ userData: { ownedMarkers } });

  await user.press(getButton(OFFER));

  expect(
    await screen.findByText('This photo could not be read. Try another one.'),
  ).toBeOnTheScreen();
});

test('returns to the catalog colour on Reset', async () => {
  const { user } = await renderDetail({ userData: { measuredColors: [MEASURED_COLOR] } });

  await user.press(getButton('Reset'));

  expect(getButton(`Copy ${getMarker(MARKER_ID).hex}`)).toBeOnTheScreen();
});

test('offers Reset for a measured marker that is no longer owned', async () => {
  await renderDetail({ ownedMarkerIds: [], userData: { measuredColors: [MEASURED_COLOR] } });

  expect(getButton('Reset')).toBeOnTheScreen();
});

test.each([
  ['a marker that is not owned', { ownedMarkerIds: [] }],
  ['a blender', { markerId: 'copic-sketch:0' }],
])('does not offer to measure %s', async (_, options) => {
  await renderDetail(options);

  expect(screen.queryByRole('button', { name: OFFER })).toBeNull();
});

test('returns to the detail when adding the marker is undone', async () => {
  const { user } = await renderDetail({ ownedMarkerIds: [] });
  await user.press(screen.getByRole('switch', { name: 'In my collection' }));

  await pressButtons(user, OFFER, 'Undo');

  expect(screen.getByRole('switch', { name: 'In my collection' })).not.toBeChecked();
});
