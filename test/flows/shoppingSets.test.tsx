import { screen } from '@testing-library/react-native';
import { getSet } from '../support/markers';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const FLORAL_SET = getSet('copic-sketch/6-floral-favorites-2');

async function openSets(ownedMarkerIds) {
  const app = await renderApp({ initialRoute: 'ShoppingList', ownedMarkerIds });
  await app.user.press(screen.getByRole('radio', { name: 'Sets' }));
  return app;
}

function openFloralSet(ownedMarkerIds) {
  return renderApp({ initialRoute: 'SetCheck', params: { setId: FLORAL_SET.id }, ownedMarkerIds });
}

test("counts a set's new, near-duplicate and owned markers", async () => {
  await openSets(['copic-sketch:B01', 'copic-sketch:R29', 'copic-classic:B06']);

  expect(getButton(/^3 Color Fusion 6/)).toHaveTextContent(
    /1New to you1Near duplicates1Already owned$/,
  );
});

test("opens a set's markers from its card", async () => {
  const { user } = await openSets(['copic-sketch:B01']);

  await user.press(getButton(/^3 Color Fusion 6/));

  expect(getButton(/^B04 .*, Copic$/)).toBeOnTheScreen();
});

test('says so when a brand has no sets', async () => {
  await openSets(['stylefile-marker:358']);

  expect(screen.getByText(/^The catalogue lists no Stylefile sets/)).toBeOnTheScreen();
});

test('names the owned marker that a near duplicate resembles', async () => {
  await openFloralSet(['winsornewton-promarker:R156']);

  expect(getButton(/^RV29 Crimson.*Like your .*R156 Carmine · ΔE 1\.2$/)).toBeOnTheScreen();
});

test('adds a bought set as the source of its markers', async () => {
  const { user, services } = await openFloralSet([]);

  await user.press(getButton('I bought this set'));

  const { ownedMarkers } = await readUserData(services);
  expect(ownedMarkers.map(({ sourceIds }) => sourceIds)).toEqual(Array(6).fill([FLORAL_SET.id]));
});
