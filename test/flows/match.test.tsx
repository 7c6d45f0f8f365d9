import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { tapPhoto } from '../support/gestures';
import { applyWarmLight, createFlatPng, createStripedPng } from '../support/images';
import { createOwnedMarker, getMarker, HONOLULU_120 } from '../support/markers';
import { getButton, listLabels, pressButtons } from '../support/queries';
import { renderApp } from '../support/renderApp';

const cobaltBlue = getMarker('ohuhu-honolulu:BV315');

async function openPhoto(png, options) {
  const app = await renderApp({
    initialRoute: 'Match',
    ownedMarkerIds: HONOLULU_120.markerIds,
    ...options,
  });
  app.services.imagePicker.enqueueImage(png);
  await app.user.press(getButton('Choose a photo'));
  return app;
}

test('matches the colour at the tapped point', async () => {
  await openPhoto(createStripedPng(['#FF0000', cobaltBlue.hex]));

  await tapPhoto(0.75, 0.5);

  expect(listLabels(/ΔE/)[0]).toBe('BV315 Cobalt Blue, Ohuhu, Near identical, ΔE 0.0');
});

test('corrects warm light by a tap on the paper', async () => {
  const { user } = await openPhoto(
    createStripedPng(['#FFFFFF', cobaltBlue.hex].map(applyWarmLight)),
  );
  await tapPhoto(0.75, 0.5);

  await user.press(getButton('Fix lighting'));
  await tapPhoto(0.25, 0.5);

  expect(listLabels(/ΔE/)[0]).toMatch(/^BV315 Cobalt Blue, Ohuhu, Near identical/);
});

test.each([
  ['#FFFFFF', /overexposed/],
  ['#303030', /too dark/],
])('refuses %s as the paper', async (paperHex, expectedMessage) => {
  const { user } = await openPhoto(createFlatPng(paperHex));

  await user.press(await screen.findByRole('button', { name: 'Fix lighting' }));
  await tapPhoto();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('suggests a catalog marker when no owned marker is close', async () => {
  await openPhoto(createFlatPng(cobaltBlue.hex), { ownedMarkerIds: ['copic-sketch:R29'] });

  await tapPhoto();

  expect(listLabels(/ΔE/)).toEqual([
    expect.stringMatching(/^R29.*No good match/),
    expect.stringMatching(/^BV315/),
  ]);
});

test('says when every owned marker is dried out', async () => {
  await openPhoto(createFlatPng('#FF0000'), {
    userData: { ownedMarkers: [createOwnedMarker(cobaltBlue.id, { inkLevel: 'dry' })] },
  });

  await tapPhoto();

  expect(screen.getByText(/All your markers are marked as dried out/)).toBeOnTheScreen();
});

describe('a kept pick', () => {
  async function keepCobaltBlue() {
    const { user } = await openPhoto(createStripedPng([cobaltBlue.hex, '#FF0000']));
    await tapPhoto(0.25, 0.5);
    await user.press(getButton('Keep'));
    return user;
  }

  test('stays while another point is sampled', async () => {
    const user = await keepCobaltBlue();

    await tapPhoto(0.75, 0.5);
    await user.press(getButton('Kept colours'));

    expect(getButton(`Remove ${cobaltBlue.hex}`)).toBeOnTheScreen();
  });

  test('is not offered again when its point is tapped again', async () => {
    await keepCobaltBlue();

    await tapPhoto(0.25, 0.5);

    expect(screen.queryByRole('button', { name: 'Keep' })).not.toBeOnTheScreen();
  });

  test('can be removed', async () => {
    const user = await keepCobaltBlue();

    await pressButtons(user, 'Kept colours', `Remove ${cobaltBlue.hex}`);

    expect(screen.queryByText('Kept colours')).not.toBeOnTheScreen();
  });

  test('starts a palette with its nearest marker', async () => {
    const user = await keepCobaltBlue();

    await pressButtons(user, 'Kept colours', 'Start a palette');

    expect(listLabels(/^Lock /)).toEqual(['Lock BV315']);
  });
});

test('keeps the photo while a marker detail is open', async () => {
  const { user } = await openPhoto(createFlatPng(cobaltBlue.hex));
  await tapPhoto();

  await user.press(getButton(/^BV315 .*ΔE/));
  await user.press(getButton('Back'));

  expect(screen.getByText('Your closest markers')).toBeOnTheScreen();
});

test('discards the photo when another tab is selected', async () => {
  const { user } = await openPhoto(createFlatPng(cobaltBlue.hex));
  await tapPhoto();

  await user.press(screen.getByRole('tab', { name: 'Colours' }));
  await user.press(screen.getByRole('tab', { name: 'Match' }));

  expect(getButton('Try an example picture')).toBeOnTheScreen();
});

test('explains an unreadable photo', async () => {
  await openPhoto(Uint8Array.of(1, 2, 3));

  expect(
    await screen.findByText('This photo could not be read. Try another one.'),
  ).toBeOnTheScreen();
});

test('links to the system settings when the camera permission is refused', async () => {
  const { user, services } = await renderApp({ initialRoute: 'Match' });
  services.cameraPermission.requestAccess.mockResolvedValue(false);

  await user.press(getButton('Take a photo'));
  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(services.cameraPermission.openSettings).toHaveBeenCalled();
});

test('deletes picker files that an interrupted run left behind', async () => {
  const services = createFakeServices();
  services.fileSystem.putFile('/tmp/0F8FAD5B-D9CB-469F-A165-70867728950E.jpg', Uint8Array.of(1));
  services.fileSystem.putFile('/cache/ImageManipulator/1.png', Uint8Array.of(1));

  await renderApp({ services });

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
