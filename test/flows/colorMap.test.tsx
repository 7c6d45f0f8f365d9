import { screen } from '@testing-library/react-native';
import { createOwnedMarker } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

function openMapWithWineRed(inkLevel = 'full') {
  const ownedMarkers = [createOwnedMarker('shinhan-twin:R1', { inkLevel })];
  return renderApp({ initialRoute: 'ColorMap', userData: { ownedMarkers } });
}

test('marks every cell without a marker as a gap', async () => {
  await openMapWithWineRed();

  expect(listLabels(/, gap$/)).toHaveLength(51);
});

test("lists the user's markers in a cell", async () => {
  const { user } = await openMapWithWineRed();

  await user.press(getButton('Red · Dark, 1 marker'));

  expect(getButton(/^R1 Wine Red/)).toBeOnTheScreen();
});

test("lists the user's own brand first for a gap", async () => {
  const { user } = await openMapWithWineRed();

  await user.press(getButton('Blue · Dark, gap'));

  expect(screen.getAllByText(/^To buy from/)[0]).toHaveTextContent(/ShinHan/);
});

test('adds a marker that fills a gap to the wishlist', async () => {
  const { user, services } = await openMapWithWineRed();

  await user.press(getButton('Blue · Dark, gap'));
  await user.press(screen.getAllByRole('checkbox', { name: /on wishlist$/ })[0]);

  expect((await readUserData(services)).wishlistItems).toHaveLength(1);
});

test('lists a dried-out marker in the gap that it leaves', async () => {
  const { user } = await openMapWithWineRed('dry');

  await user.press(getButton('Red · Dark, gap'));

  expect(getButton(/^R1 Wine Red.*Dried out/)).toBeOnTheScreen();
});

test("returns to the cell's sheet from a marker's detail", async () => {
  const { user } = await openMapWithWineRed();
  await user.press(getButton('Red · Dark, 1 marker'));

  await user.press(getButton(/^R1 Wine Red/));
  await user.press(getButton('Back'));

  expect(screen.getByRole('heading', { name: 'Red · Dark' })).toBeOnTheScreen();
});

test('offers to add markers when none is owned', async () => {
  await renderApp({ initialRoute: 'ColorMap' });

  expect(getButton('Add markers')).toBeOnTheScreen();
});
