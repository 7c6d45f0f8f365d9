import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../fakes/fakeServices';
import { layOutImage } from '../support/gestures';
import { catalog, HONOLULU_120 } from '../support/markers';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';
import { readUserData } from '../support/storage';

const COPIC_IDS = ['copic-sketch:B24', 'copic-sketch:R29'];
const PROMARKER_ID = catalog.seriesById.get('winsornewton-promarker').markerIds[5];

function renderChart(options) {
  return renderApp({ initialRoute: 'SwatchChart', ownedMarkerIds: COPIC_IDS, ...options });
}

/** Returns the HTML that reaches the printer. */
async function printChart({ user, services }) {
  await user.press(getButton('Print'));
  await advanceTime(100);
  return services.printer.printHtml.mock.lastCall[0];
}

async function selectOption({ user }, chipName, optionName) {
  await user.press(getButton(chipName));
  await user.press(screen.getByRole('radio', { name: optionName }));
}

test('asks for markers when none is owned', async () => {
  await renderChart({ ownedMarkerIds: [] });

  expect(getButton('Add markers')).toBeOnTheScreen();
});

test('turns to the next page of the preview', async () => {
  const { user } = await renderChart({ ownedMarkerIds: HONOLULU_120.markerIds });

  await user.press(getButton('Next page'));

  expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
});

test('previews an ampersand as it is written', async () => {
  await renderChart({ ownedMarkerIds: [PROMARKER_ID] });

  const preview = await layOutImage('Page preview');

  expect(preview.findAllByProps({ content: 'Winsor & Newton' })).not.toEqual([]);
});

test('prints every page', async () => {
  const app = await renderChart({ ownedMarkerIds: HONOLULU_120.markerIds });

  expect(await printChart(app)).toMatch(/Page 1 of 2.*Page 2 of 2/);
});

test('prints by hue at first', async () => {
  expect(await printChart(await renderChart())).toMatch(/>R29<.*>B24</);
});

test('prints by code when that order is chosen', async () => {
  const app = await renderChart();

  await selectOption(app, 'By hue', 'By code');

  expect(await printChart(app)).toMatch(/>B24<.*>R29</);
});

test('leaves other brands out when one is chosen', async () => {
  const app = await renderChart({ ownedMarkerIds: [...COPIC_IDS, PROMARKER_ID] });

  await selectOption(app, 'My markers', /^Winsor & Newton/);

  expect(await printChart(app)).not.toContain('>B24<');
});

test('prints on the chosen paper size', async () => {
  const app = await renderChart();

  await selectOption(app, 'A4', 'Letter');

  expect(await printChart(app)).toContain('size: letter');
});

test('stores the markers of a printed blank chart in box order', async () => {
  const app = await renderChart();

  await app.user.press(screen.getByRole('radio', { name: 'Blank' }));
  await printChart(app);

  expect((await readUserData(app.services)).printedCharts).toMatchObject([
    { chartNumber: 1, markerIdsByPage: [['copic-sketch:R29', 'copic-sketch:B24']] },
  ]);
});

test('prints the same blank chart identically a second time', async () => {
  const app = await renderChart({ initialRoute: 'BlankChart' });

  const firstHtml = await printChart(app);
  await printChart(app);

  expect(app.services.printer.printHtml).toHaveBeenNthCalledWith(2, firstHtml, 'Swatch chart');
});

test('opens the reader from the blank chart', async () => {
  const app = await renderChart({ initialRoute: 'BlankChart' });

  await printChart(app);
  await app.user.press(getButton('Read a chart'));

  expect(screen.getByText('Photograph a coloured-in page')).toBeOnTheScreen();
});

test('says so when printing fails', async () => {
  const services = createFakeServices();
  services.printer.printHtml.mockRejectedValue(new Error('Printer unavailable'));

  await printChart(await renderChart({ services }));

  expect(screen.getByText('The chart could not be printed. Try again.')).toBeOnTheScreen();
});
