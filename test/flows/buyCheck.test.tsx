import { screen } from '@testing-library/react-native';
import { tapPhoto } from '../support/gestures';
import { createFlatPng } from '../support/images';
import { createOwnedMarker, createOwnedMarkers, getMarker } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const CRIMSON_ID = 'copic-sketch:RV29';
/** At deltaE 1.2 from CRIMSON_ID. No other brand has its code. */
const CARMINE_ID = 'winsornewton-promarker:R156';
const DRY_CARMINE = createOwnedMarker(CARMINE_ID, { inkLevel: 'dry' });

async function checkCode(code, ownedMarkers = createOwnedMarkers([CRIMSON_ID])) {
  const app = await renderApp({ initialRoute: 'BuyCheck', userData: { ownedMarkers } });
  await app.user.paste(screen.getByRole('searchbox'), code);
  return app;
}

async function scanCarmineSwatch() {
  const app = await renderApp({ initialRoute: 'BuyCheck', ownedMarkerIds: [CRIMSON_ID] });
  app.services.imagePicker.enqueueImage(createFlatPng(getMarker(CARMINE_ID).hex));
  await app.user.press(getButton('Take a photo'));
  await tapPhoto();
  return app;
}

function getVerdict() {
  return screen.getByRole('alert', { name: /You own|already own|new to you/ });
}

describe('a typed code', () => {
  test('recognises the very marker that is owned', async () => {
    await checkCode(' r-156 ', createOwnedMarkers([CARMINE_ID]));

    expect(getVerdict()).toHaveTextContent(/^You own this very marker/);
  });

  test('calls a distant colour new and names the nearest owned marker', async () => {
    await checkCode('YG17');

    expect(getVerdict()).toHaveTextContent(/^This one is new to you.*Copic Sketch RV29/);
  });

  test('labels a duplicate that has dried out', async () => {
    await checkCode('R156', [createOwnedMarker(CRIMSON_ID, { inkLevel: 'dry' })]);

    expect(getVerdict()).toHaveTextContent(/^You already own one like it.*Yours has dried out/);
  });

  test('lists the next nearest owned markers', async () => {
    await checkCode(
      'R156',
      createOwnedMarkers([CRIMSON_ID, 'copic-sketch:B24', 'copic-sketch:R29']),
    );

    expect(listLabels(/ΔE/).map(label => label.split(' ')[0])).toEqual(['R29', 'B24']);
  });

  test('gives no verdict while several brands have the code', async () => {
    await checkCode('RV29');

    expect(screen.getByText('Which brand is it?')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('gives the verdict for the chosen brand', async () => {
    const { user } = await checkCode('RV29');

    await user.press(getButton(/^RV29 Plum Pink, Ohuhu/));

    expect(getVerdict()).toHaveTextContent(/^This one is new to you/);
  });

  test('says that an unknown code is not in the catalog', async () => {
    await checkCode('QQ99');

    expect(screen.getByText(/^No marker in the catalogue has this code/)).toBeOnTheScreen();
  });

  test('adds a bought marker in the chosen series', async () => {
    const { user, services } = await checkCode('YG17', []);

    await user.press(screen.getByRole('radio', { name: 'Ciao' }));
    await user.press(getButton('I bought it'));

    expect((await readUserData(services)).ownedMarkers).toMatchObject([
      { markerId: 'copic-ciao:YG17' },
    ]);
  });

  test('adds the marker to the wishlist', async () => {
    const { user, services } = await checkCode('R156');

    await user.press(getButton('Add to wishlist'));

    expect((await readUserData(services)).wishlistItems).toMatchObject([{ markerId: CARMINE_ID }]);
  });

  test('refills an owned marker that has dried out', async () => {
    const { user } = await checkCode('R156', [DRY_CARMINE]);

    await user.press(getButton('I refilled it'));

    expect(getVerdict()).toHaveTextContent(/Yours is full/);
  });
});

describe('a scanned swatch', () => {
  test('names the owned marker within deltaE 3', async () => {
    await scanCarmineSwatch();

    expect(getVerdict()).toHaveTextContent(/^You already own one like it.*RV29 Crimson/);
  });

  test('leaves no file in app storage', async () => {
    const { services } = await scanCarmineSwatch();

    expect(services.fileSystem.listFilePaths()).toEqual([]);
  });

  test('adds the marker that the user identifies as bought', async () => {
    const { user, services } = await scanCarmineSwatch();

    await user.press(getButton('I bought it'));
    await user.press(getButton(/^R156 Carmine.*ΔE/));

    const { ownedMarkers } = await readUserData(services);
    expect(ownedMarkers.map(({ markerId }) => markerId)).toContain(CARMINE_ID);
  });
});

describe('marker detail', () => {
  function openDetail(markerId, ownedMarkerIds) {
    return renderApp({ initialRoute: 'MarkerDetail', params: { markerId }, ownedMarkerIds });
  }

  test('warns about a duplicate of an unowned marker', async () => {
    await openDetail(CARMINE_ID, [CRIMSON_ID]);

    expect(getVerdict()).toHaveTextContent(/^You already own one like it.*RV29 Crimson/);
  });

  test.each([
    ['an owned marker', CARMINE_ID, [CARMINE_ID, CRIMSON_ID]],
    ['a new colour', 'copic-sketch:YG17', [CRIMSON_ID]],
    ['an unknown marker', 'future-series:X1', ['copic-sketch:0']],
  ])('shows no warning for %s', async (_description, markerId, ownedMarkerIds) => {
    await openDetail(markerId, ownedMarkerIds);

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
