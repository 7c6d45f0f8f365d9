import { screen } from '@testing-library/react-native';
import { createOwnedMarker } from '../support/markers';
import { getButton } from '../support/queries';
import { renderApp, restartApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const LILAC_ITEM = { markerId: 'copic-ciao:V12', addedAt: '2027-01-01T00:00:00.000Z' };
const DRY_SKY = createOwnedMarker('copic-sketch:B24', {
  inkLevel: 'dry',
  refillNote: 'New nib\ntoo',
});

function openShoppingList(userData = {}) {
  return renderApp({ initialRoute: 'ShoppingList', userData });
}

describe('wishlist', () => {
  test('keeps a marker that was added from its detail after a restart', async () => {
    const { user, services } = await renderApp({
      initialRoute: 'MarkerDetail',
      params: { markerId: LILAC_ITEM.markerId },
    });

    await user.press(screen.getByRole('checkbox', { name: 'V12 on wishlist' }));
    await restartApp(services, { initialRoute: 'ShoppingList' });

    expect(getButton('V12 Pale Lilac, Copic')).toBeOnTheScreen();
  });

  test('adds a marker from the picker', async () => {
    const { user } = await openShoppingList();

    await user.press(getButton('Add to wishlist'));
    await user.paste(screen.getByRole('searchbox'), 'YG97');
    await user.press(getButton('YG97 Spanish Olive, Copic'));
    await user.press(getButton('Done · 1 selected'));

    expect(getButton('I bought YG97')).toBeOnTheScreen();
  });

  test('removes a marker when its heart is pressed', async () => {
    const { user, services } = await openShoppingList({ wishlistItems: [LILAC_ITEM] });

    await user.press(screen.getByRole('checkbox', { name: 'V12 on wishlist' }));

    expect((await readUserData(services)).wishlistItems).toEqual([]);
  });

  test('adds a ticked marker to the collection', async () => {
    const { user, services } = await openShoppingList({ wishlistItems: [LILAC_ITEM] });

    await user.press(getButton('I bought V12'));

    expect((await readUserData(services)).ownedMarkers).toMatchObject([
      { markerId: LILAC_ITEM.markerId },
    ]);
  });

  test('restores a ticked marker on Undo', async () => {
    const { user } = await openShoppingList({ wishlistItems: [LILAC_ITEM] });

    await user.press(getButton('I bought V12'));
    await user.press(getButton('Undo'));

    expect(getButton('I bought V12')).toBeOnTheScreen();
  });

  test('drops a marker that becomes owned on another screen', async () => {
    const { user } = await openShoppingList({ wishlistItems: [LILAC_ITEM] });

    await user.press(getButton('V12 Pale Lilac, Copic'));
    await user.press(screen.getByRole('switch', { name: 'In my collection' }));
    await user.press(getButton('Back'));

    expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
  });

  test('deletes the item of an owned marker at launch', async () => {
    const { services } = await openShoppingList({
      wishlistItems: [LILAC_ITEM],
      ownedMarkers: [createOwnedMarker(LILAC_ITEM.markerId)],
    });

    expect((await readUserData(services)).wishlistItems).toEqual([]);
  });

  test('lets the user remove a marker that the catalog lacks', async () => {
    const { user } = await openShoppingList({
      wishlistItems: [{ ...LILAC_ITEM, markerId: 'future-series:X1' }],
    });

    await user.press(getButton('Remove X1 from the wishlist'));

    expect(screen.getByText('Nothing to buy yet')).toBeOnTheScreen();
  });
});

describe('refills', () => {
  test('shows the refill note', async () => {
    await openShoppingList({ ownedMarkers: [DRY_SKY] });

    expect(screen.getByText(DRY_SKY.refillNote)).toBeOnTheScreen();
  });

  test("shows a marker's own level when its ink is full in another series", async () => {
    await openShoppingList({ ownedMarkers: [DRY_SKY, createOwnedMarker('copic-ciao:B24')] });

    expect(getButton(/^B24 Sky, Copic, Dried out/)).toBeOnTheScreen();
  });

  test('changes only the ink level of a ticked marker', async () => {
    const { user, services } = await openShoppingList({ ownedMarkers: [DRY_SKY] });

    await user.press(getButton('I refilled B24'));

    expect((await readUserData(services)).ownedMarkers).toEqual([{ ...DRY_SKY, inkLevel: 'full' }]);
  });

  test('restores the ink level on Undo', async () => {
    const { user, services } = await openShoppingList({ ownedMarkers: [DRY_SKY] });

    await user.press(getButton('I refilled B24'));
    await user.press(getButton('Undo'));

    expect((await readUserData(services)).ownedMarkers).toEqual([DRY_SKY]);
  });
});

test('shares the list as text with one line per marker', async () => {
  const { user, services } = await openShoppingList({
    wishlistItems: [LILAC_ITEM],
    ownedMarkers: [DRY_SKY],
  });

  await user.press(getButton('Share'));

  expect(services.share.shareText).toHaveBeenCalledWith(
    [
      'Shopping list',
      '',
      'Wishlist',
      '- Copic Ciao V12 Pale Lilac',
      '',
      'Refills',
      '- Copic Sketch B24 Sky (Dried out): New nib too',
    ].join('\n'),
  );
});
