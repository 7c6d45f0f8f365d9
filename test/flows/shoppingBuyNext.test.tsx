import { screen } from '@testing-library/react-native';
import { catalog, getSet } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const PORTRAIT_IDS = getSet('copic-sketch/6-portrait').markerIds;

async function openBuyNext(ownedMarkerIds) {
  const app = await renderApp({ initialRoute: 'ShoppingList', ownedMarkerIds });
  await app.user.press(screen.getByRole('radio', { name: 'Buy next' }));
  await advanceTime(0);
  return app;
}

test("suggests ten markers of the user's main brand", async () => {
  await openBuyNext(['stylefile-marker:358']);

  expect(listLabels(/, Stylefile, Pick /)).toHaveLength(10);
});

test('gives the reason for a suggestion in words', async () => {
  await openBuyNext(PORTRAIT_IDS);

  expect(screen.getAllByText('You have nothing like it.')[0]).toBeOnTheScreen();
  expect(screen.getAllByText(/^Gets you closer to \d+ more colours/)).toHaveLength(10);
});

test('shows the nearest owned marker beside a suggestion', async () => {
  await openBuyNext(['copic-sketch:B24']);

  expect(listLabels(/, Copic, /).slice(0, 2)).toEqual([
    expect.stringMatching(/Pick 1$/),
    'B24 Sky, Copic, Yours',
  ]);
});

test('suggests markers of another brand once it is chosen', async () => {
  const { user } = await openBuyNext(PORTRAIT_IDS);

  const [brandChip] = screen.getAllByRole('button', { name: 'Copic' });
  await user.press(brandChip);
  await user.press(screen.getByRole('radio', { name: 'Stylefile' }));
  await advanceTime(0);

  expect(listLabels(/, Stylefile, Pick /)).toHaveLength(10);
});

test('says so when the whole range is owned', async () => {
  await openBuyNext(catalog.seriesById.get('stylefile-marker').markerIds);

  expect(screen.getByText('You have every Stylefile colour')).toBeOnTheScreen();
});

test('offers to add markers when none is owned', async () => {
  await openBuyNext([]);

  expect(getButton('Add markers')).toBeOnTheScreen();
});
