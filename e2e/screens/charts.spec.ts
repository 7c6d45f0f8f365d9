import { colorFirstPage, photographSheet, printSampleCharts } from '../support/chartPrinting';
import { test } from '../support/fixtures';

async function choosePagePhoto(app, t, photo) {
  await app.chooseFile(t('photos.choosePhoto'), photo);
  await app.getControl('img', t('charts.align.photoLabel')).waitFor();
}

test('swatch chart', async ({ app, page, t }) => {
  await app.openRoute('Tools');
  await page.getByText(t('charts.title'), { exact: true }).click();
  await app.captureScreen('chart-filled');
  await app.pressControl(t('markers.scopes.owned'));
  await app.captureScreen('chart-scope-sheet');
  await app.pressControl('Copic', 'radio');
  await app.pressControl(t('charts.styles.blank'), 'radio');
  await app.captureScreen('chart-blank');
});

test('empty states', async ({ app, t }) => {
  await app.openRoute('ChartReader', { hasSampleData: false });
  await app.captureScreen('chart-reader-no-charts');
  await app.pressControl(t('charts.reader.printBlank'));
  await app.captureScreen('chart-no-markers');
});

test('reading a page', async ({ app, page, t }) => {
  const { blankHtml, inkHexes } = await printSampleCharts(app, page, t);
  await app.captureScreen('chart-reader-intro');
  const pageSvg = colorFirstPage(blankHtml, inkHexes.with(11, '#5BA56E').fill('none', 77));
  await choosePagePhoto(
    app,
    t,
    await photographSheet(page, `<div style="filter: saturate(1.25)">${pageSvg}</div>`),
  );
  await app.captureScreen('chart-reader-aligned');
  await app.pressControl(t('charts.align.confirm'));
  await app.captureScreen('chart-reader-review');
  await app.pressControl(new RegExp(t('charts.review.save', { count: 2 }).replace('2', '\\d+')));
  await app.captureScreen('chart-reader-saved');
});

test('pages that cannot be read', async ({ app, page, t }) => {
  const { blankHtml, inkHexes } = await printSampleCharts(app, page, t);
  const pageSvg = colorFirstPage(blankHtml, inkHexes.fill('none'));
  await choosePagePhoto(app, t, await photographSheet(page, pageSvg));
  await app.pressControl(t('charts.align.confirm'));
  await app.captureScreen('chart-reader-nothing-read');

  const svgWithoutCode = pageSvg.replace(/<rect[^>]*"#000000"\/>/g, '');
  await choosePagePhoto(app, t, await photographSheet(page, svgWithoutCode));
  await app.captureScreen('chart-reader-unknown-page');

  const photo = app.getControl('img', t('charts.align.photoLabel'));
  const { width, height } = await photo.boundingBox();
  await photo.click({ position: { x: width / 2 + height * 0.2, y: height * 0.72 } });
  await app.captureScreen('chart-reader-off-marks');
});
