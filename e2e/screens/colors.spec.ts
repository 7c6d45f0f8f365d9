import { createStripedPng } from '../../test/support/images';
import { test } from '../support/fixtures';

test('empty collection', async ({ app, t }) => {
  await app.openRoute('Colors', { hasSampleData: false });
  await app.captureScreen('colors-empty');
  await app.pressControl(t('colors.browseCatalog'));
  await app.captureScreen('colors-catalog');
});

test('filled collection', async ({ app, page, t }) => {
  await app.openRoute('Colors');
  await app.captureScreen('colors-grid');
  await app.pressControl(t('markers.brand'));
  await app.pressControl('Ohuhu', 'checkbox');
  await app.captureScreen('colors-filter');
  await page.getByRole('dialog').getByRole('button').last().click();
  await app.pressControl(t('colors.smallSwatches'));
  await app.captureScreen('colors-dense');
  await app.pressControl(t('colors.largeSwatches'));
  await page.getByRole('searchbox').fill('zzz');
  await app.captureScreen('colors-no-result');
  await page.getByRole('searchbox').fill('R156');
  await app.captureScreen('colors-catalog-fallback');
  await page.getByRole('searchbox').fill('#DE859B');
  await app.captureScreen('colors-hex');
  await app.pressControl('R210');
  await app.captureScreen('colors-detail');
});

test('owned marker', async ({ app, page, t }) => {
  await app.openRoute('MarkerDetail', { params: { markerId: 'copic-sketch:B29' } });
  await app.pressControl(t('markerDetail.refillNote'));
  await page.getByRole('textbox').fill('Refilled in December');
  await app.captureScreen('detail-note');
  await app.pressControl(t('common.save'));
  await app.pressControl(t('markerDetail.swatchPhoto'));
  await app.chooseFile(
    t('photos.choosePhoto'),
    createStripedPng(['#F0EBE0', '#1A62B0', '#F0EBE0']),
  );
  await app.captureScreen('detail-photo');
  await page.getByText(t('markerDetail.equivalents')).scrollIntoViewIfNeeded();
  await app.captureScreen('detail-equivalents');
  await app.pressControl(t('markerDetail.blend.change'));
  await app.captureScreen('detail-picker');
});

test('unowned markers', async ({ app }) => {
  await app.openRoute('MarkerDetail', { params: { markerId: 'winsornewton-promarker:R156' } });
  await app.captureScreen('detail-unowned');
  await app.openRoute('MarkerDetail', { params: { markerId: 'shinhan-twin:0' } });
  await app.captureScreen('detail-blender');
});
