import { screen } from '@testing-library/react-native';
import { createOwnedMarker } from '../support/markers';
import { getButton, listLabels } from '../support/queries';
import { renderApp, TABLET_SIZE } from '../support/renderApp';

const ownedMarkers = [
  createOwnedMarker('copic-sketch:R29'),
  createOwnedMarker('copic-ciao:G28', { inkLevel: 'low' }),
  createOwnedMarker('ohuhu-honolulu:Y27'),
];

function renderColors(options) {
  return renderApp({ userData: { ownedMarkers }, ...options });
}

function listShownCodes() {
  return listLabels(/, (Copic|Ohuhu)/).map(label => label.split(' ')[0]);
}

test.each([
  ['Brand', 'Ohuhu', 'Y27'],
  ['Series', 'Copic Sketch', 'R29'],
  ['Ink', 'Running out', 'G28'],
])('filters by %s', async (filterName, optionName, expectedCode) => {
  const { user } = await renderColors();

  await user.press(getButton(filterName));
  await user.press(screen.getByRole('checkbox', { name: optionName }));
  await user.press(getButton('Show 1 marker'));

  expect(listShownCodes()).toEqual([expectedCode]);
});

test.each([
  ['By code', ['G28', 'R29', 'Y27']],
  ['By hue', ['R29', 'Y27', 'G28']],
  ['By lightness', ['Y27', 'G28', 'R29']],
])('sorts %s', async (orderName, expectedCodes) => {
  const { user } = await renderColors();

  await user.press(getButton('By hue'));
  await user.press(screen.getByRole('radio', { name: orderName }));

  expect(listShownCodes()).toEqual(expectedCodes);
});

test('finds a family by its name in the UI language', async () => {
  const { user } = await renderColors({ settings: { language: 'de' } });

  await user.type(screen.getByRole('searchbox'), 'Grün');

  expect(listShownCodes()).toEqual(['G28']);
});

test('shows a stored id that the catalog lacks as an unknown marker', async () => {
  await renderApp({ ownedMarkerIds: ['retired-series:X9'] });

  expect(getButton('X9 Unknown marker')).toBeOnTheScreen();
});

test('opens the detail beside the grid on a tablet', async () => {
  const { user } = await renderColors({ windowSize: TABLET_SIZE });

  await user.press(getButton(/^R29/));

  expect(screen.getByRole('heading', { name: 'R29' })).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('hides unknown markers while a brand is selected', async () => {
  const { user } = await renderApp({ ownedMarkerIds: ['retired-series:X9', 'ohuhu-honolulu:Y27'] });

  await user.press(getButton('Brand'));
  await user.press(screen.getByRole('checkbox', { name: 'Ohuhu' }));

  expect(getButton('Show 1 marker')).toBeOnTheScreen();
});

test('searches the catalog when no owned marker matches', async () => {
  const { user } = await renderColors();

  await user.paste(screen.getByRole('searchbox'), 'BV315');

  expect(listShownCodes()).toEqual(['BV315']);
  expect(screen.getByText(/from the whole catalogue/)).toBeOnTheScreen();
});

test('keeps to the collection when an owned marker matches', async () => {
  const { user } = await renderColors();

  await user.paste(screen.getByRole('searchbox'), 'R2');

  expect(listShownCodes()).toEqual(['R29']);
});
