import { photographSheet } from '../support/chartPrinting';
import { test } from '../support/fixtures';

const SWATCH_HTML =
  '<div style="margin: 330px auto; width: 560px; height: 440px; border-radius: 70px 40px 90px 50px; background: #d96a86"></div>';

test('measuring one ink', async ({ app, page, t }) => {
  await app.openRoute('MarkerDetail', {
    params: { markerId: 'ohuhu-honolulu:R210' },
    hasSampleData: false,
  });
  await app.pressControl(t('markerDetail.inCollection'), 'switch');
  await app.getControl('button', t('measuredColor.offer.title')).scrollIntoViewIfNeeded();
  await app.captureScreen('measure-offer');
  await app.pressControl(t('measuredColor.offer.title'));
  await app.captureScreen('measure-intro');
  await app.chooseFile(t('photos.choosePhoto'), await photographSheet(page, SWATCH_HTML));
  await page.getByText(t('measuredColor.paper.title')).waitFor();
  await app.captureScreen('measure-paper');
  await app.tapPhoto(0.5, 0.25);
  await app.tapPhoto(0.5, 0.26);
  await app.captureScreen('measure-bare-paper');
  await app.tapPhoto(0.5, 0.5);
  await app.captureScreen('measure-ink');
  await app.pressControl(t('measuredColor.save'));
  await app.getControl('button', t('measuredColor.measureAgain')).scrollIntoViewIfNeeded();
  await app.captureScreen('measure-saved');
});
