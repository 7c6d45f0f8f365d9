import {
  capturePrintedHtml,
  colorFirstPage,
  photographSheet,
  printSampleCharts,
} from '../support/chartPrinting';
import { expect, test } from '../support/fixtures';

test('reads the colours of a printed page that is photographed upside down', async ({
  app,
  page,
  t,
}) => {
  const { blankHtml, inkHexes } = await printSampleCharts(app, page, t);
  const photo = await photographSheet(
    page,
    colorFirstPage(blankHtml, inkHexes),
    'rotateX(14deg) rotate(177deg)',
  );

  await app.chooseFile(t('photos.choosePhoto'), photo);
  await app.pressControl(t('charts.align.confirm'));

  // A misread box would be listed first, as a large change.
  await expect(page.getByRole('checkbox').first()).toHaveAccessibleName(/ΔE [0-2]\.\d$/);
});

test('prints one sheet per A4 page on Letter paper when @page is ignored', async ({
  app,
  page,
  t,
}) => {
  await app.openRoute('BlankChart');
  const html = await capturePrintedHtml(app, page, t);
  const printPage = await page.context().newPage();

  await printPage.setContent(html.replace(/@page {.*}/, ''));
  const pdf = await printPage.pdf({
    format: 'Letter',
    margin: { top: '15mm', bottom: '15mm', left: '0.25in', right: '0.25in' },
  });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(html.match(/<svg/g).length);
});
