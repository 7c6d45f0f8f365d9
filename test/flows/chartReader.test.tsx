import { screen } from '@testing-library/react-native';
import * as pageReading from '../../src/domain/charts/readChartPage';
import { createPrintedChart, encodePhoto, photographSmallChart } from '../support/chartPhotos';
import { dragHandle } from '../support/gestures';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

/** B24 and R29 are near their catalog colours, G05 is left empty, and Y15 is coloured violet. */
const INK_HEXES = {
  'copic-sketch:B24': '#6FB4E4',
  'copic-sketch:G05': '#FFFFFF',
  'copic-sketch:R29': '#D42A3C',
  'copic-sketch:Y15': '#7A4FA0',
};
const CHART = createPrintedChart(Object.keys(INK_HEXES));
const { image, marks } = photographSmallChart(CHART, {
  getInkHex: markerId => INK_HEXES[markerId],
  rotationDegrees: 183,
});
const PHOTO = encodePhoto(image);
const OFF_MARK_POINT = { x: marks[0].x - 0.1, y: marks[0].y - 0.15 };

/** The collection is empty: a page is read as it was printed, whatever is owned now. */
async function photographPage({ photo = PHOTO, ...userData } = {}) {
  const app = await renderApp({
    initialRoute: 'ChartReader',
    userData: { printedCharts: [CHART], ...userData },
  });
  app.services.imagePicker.enqueueImage(photo);
  await app.user.press(getButton('Take a photo'));
  await screen.findByRole('button', { name: 'Read the colours' });
  return app;
}

async function reviewPage(options) {
  const app = await photographPage(options);
  await app.user.press(getButton('Read the colours'));
  return app;
}

async function readMeasuredColors(services) {
  await advanceTime(0);
  return (await readUserData(services)).measuredColors;
}

test.each([
  ['none', []],
  ['another', [CHART]],
])('leads to a blank chart when %s has been printed', async (_, printedCharts) => {
  const { user } = await renderApp({
    initialRoute: 'ChartReader',
    ownedMarkerIds: ['copic-sketch:B24'],
    userData: { printedCharts },
  });

  await user.press(getButton('Print a blank chart'));

  expect(screen.getByRole('radio', { name: 'Blank' })).toBeChecked();
});

test('shows progress while the photo is being read', async () => {
  const { user, services } = await renderApp({
    initialRoute: 'ChartReader',
    userData: { printedCharts: [CHART] },
  });
  services.imagePicker.enqueueImage(PHOTO);
  jest.spyOn(services.imageEncoder, 'loadImage').mockReturnValue(new Promise(() => {}));

  await user.press(getButton('Take a photo'));

  expect(screen.getByText('Reading the photo…')).toBeOnTheScreen();
});

test('shows progress while the boxes are being read', async () => {
  const { readChartPage } = pageReading;
  let wasProgressVisible = false;
  jest.spyOn(pageReading, 'readChartPage').mockImplementationOnce((...parameters) => {
    wasProgressVisible = screen.queryByText('Reading the colours…') !== null;
    return readChartPage(...parameters);
  });

  await reviewPage();

  expect(wasProgressVisible).toBe(true);
});

test('names the page in an upside-down photo', async () => {
  await photographPage();

  expect(screen.getByText('Chart 1 · Page 1 of 1')).toBeOnTheScreen();
});

test('does not recognise a page of another chart', async () => {
  await photographPage({ printedCharts: [createPrintedChart(['copic-sketch:E00'])] });

  expect(screen.getByText('This page is not recognised')).toBeOnTheScreen();
});

test('cannot read while a handle is off its mark', async () => {
  await photographPage();

  await dragHandle(marks[0], OFF_MARK_POINT);

  expect(getButton('Read the colours')).toBeDisabled();
});

test('can read once the handle is dropped near its mark', async () => {
  await photographPage();
  await dragHandle(marks[0], OFF_MARK_POINT);

  await dragHandle(OFF_MARK_POINT, { x: marks[0].x, y: marks[0].y - 0.025 });

  expect(getButton('Read the colours')).toBeEnabled();
});

test('names the empty box that it skipped', async () => {
  await reviewPage();

  expect(screen.getByText('1 box skipped: G05')).toBeOnTheScreen();
});

test('flags a large change and leaves it unselected', async () => {
  await reviewPage();

  expect(screen.getByRole('checkbox', { name: /^Y15.*Large change$/ })).not.toBeChecked();
});

test('saves exactly the selected readings', async () => {
  const { user, services } = await reviewPage();

  await user.press(screen.getByRole('checkbox', { name: /^Y15/ }));
  await user.press(screen.getByRole('checkbox', { name: /^R29/ }));
  await user.press(getButton('Save 2 colours'));

  expect(await readMeasuredColors(services)).toMatchObject([
    { inkId: 'copic:B24' },
    { inkId: 'copic:Y15' },
  ]);
});

test('keeps the selection while the photo is shown again', async () => {
  const { user } = await reviewPage();
  await user.press(screen.getByRole('checkbox', { name: /^R29/ }));

  await user.press(getButton('Show photo'));
  await user.press(getButton('Read the colours'));

  expect(screen.getByRole('checkbox', { name: /^R29/ })).not.toBeChecked();
});

test('shows the progress of the chart after saving', async () => {
  const { user } = await reviewPage();

  await user.press(getButton('Save 2 colours'));

  expect(screen.getByText('2 of 4 measured')).toBeOnTheScreen();
});

test('reverts the whole page with Undo', async () => {
  const measuredColors = [
    { inkId: 'copic:B24', hex: '#80C0F0', measuredAt: '2027-01-02T00:00:00.000Z' },
  ];
  const { user, services } = await reviewPage({ measuredColors });

  await user.press(getButton('Save 2 colours'));
  await user.press(getButton('Undo'));

  expect(await readMeasuredColors(services)).toEqual(measuredColors);
});

test('asks before leaving unsaved readings', async () => {
  const { user } = await reviewPage();

  await user.press(getButton('Back'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('reads a second photo after an overexposed one', async () => {
  const overexposed = photographSmallChart(CHART, { light: { r: 1.4, g: 1.4, b: 1.4 } });
  const { user, services } = await reviewPage({ photo: encodePhoto(overexposed.image) });
  services.imagePicker.enqueueImage(PHOTO);

  await user.press(getButton('Take a photo'));
  await user.press(await screen.findByRole('button', { name: 'Read the colours' }));

  expect(getButton('Save 2 colours')).toBeOnTheScreen();
});

test('does not store the photo', async () => {
  const { user, services } = await reviewPage();

  await user.press(getButton('Save 2 colours'));

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});
