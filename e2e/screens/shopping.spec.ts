import { createStripedPng } from '../../test/support/images';
import { test } from '../support/fixtures';

const SWATCH_PHOTO = createStripedPng(['#F2F0EA', '#DE859B', '#F2F0EA']);

test('buy check by code', async ({ app, page, t }) => {
  await app.openRoute('BuyCheck');
  await app.captureScreen('buy-check-intro');
  await page.getByRole('searchbox').fill('R156');
  await app.captureScreen('buy-check-duplicate');
  await app.pressControl(t('buyCheck.bought'));
  await app.captureScreen('buy-check-owned');
  await app.pressControl(t('common.undo'));
  await page.getByRole('searchbox').fill('V12');
  await app.captureScreen('buy-check-brands');
  await app.pressControl(/^V12 .*Copic/);
  await app.captureScreen('buy-check-new');
  await page.getByRole('searchbox').fill('zzz');
  await app.captureScreen('buy-check-no-result');
});

test('buy check by photo', async ({ app, t }) => {
  await app.openRoute('BuyCheck');
  await app.chooseFile(t('photos.choosePhoto'), SWATCH_PHOTO);
  await app.getControl('button', t('photos.lighting.fix')).waitFor();
  await app.captureScreen('buy-check-photo');
  await app.tapPhoto(0.5, 0.5);
  await app.captureScreen('buy-check-photo-verdict');
  await app.pressControl(t('buyCheck.bought'));
  await app.captureScreen('buy-check-photo-picker');
});

test('duplicate warning in marker detail', async ({ app }) => {
  await app.openRoute('MarkerDetail', { params: { markerId: 'winsornewton-promarker:R156' } });
  await app.captureScreen('buy-check-detail-warning');
});

test('colour map', async ({ app, t }) => {
  await app.openRoute('ColorMap');
  await app.captureScreen('color-map');
  await app.pressControl(`${t('colorMap.hues.violet')} · ${t('colorMap.lightness.dark')}`);
  await app.captureScreen('color-map-cell');
  await app.openRoute('ColorMap');
  await app.pressControl(new RegExp(`, ${t('colorMap.gap')}$`));
  await app.captureScreen('color-map-gap');
});

test('shopping list', async ({ app, t }) => {
  await app.openRoute('ShoppingList');
  await app.captureScreen('shopping-list');
  await app.pressControl(t('shopping.wishlist.add'));
  await app.captureScreen('shopping-picker');
});

test('buy next and sets', async ({ app, page, t }) => {
  await app.openRoute('ShoppingList');
  await app.pressControl(t('shopping.views.buyNext'), 'radio');
  await page.getByRole('checkbox').first().waitFor();
  await app.captureScreen('shopping-buy-next');
  await app.pressControl(t('shopping.views.sets'), 'radio');
  await app.captureScreen('shopping-sets');
  await app.pressControl('Ohuhu');
  await app.pressControl('Stylefile', 'radio');
  await app.captureScreen('shopping-sets-none');
  await app.openRoute('SetCheck', { params: { setId: 'copic-sketch/6-portrait' } });
  await app.captureScreen('shopping-set-check');
});

test('shopping tools without markers', async ({ app, page, t }) => {
  await app.openRoute('ShoppingList', { hasSampleData: false });
  await app.captureScreen('shopping-empty');
  await app.pressControl(t('shopping.empty.action'));
  await app.captureScreen('shopping-buy-next-empty');
  await app.openRoute('ColorMap', { hasSampleData: false });
  await app.captureScreen('color-map-empty');
  await app.openRoute('BuyCheck', { hasSampleData: false });
  await page.getByRole('searchbox').fill('R156');
  await app.captureScreen('buy-check-no-markers');
});

test('a scanned swatch, opened from Tools', async ({ app, t }) => {
  await app.openRoute('Tools');
  await app.captureScreen('color-map-preview');
  await app.pressControl(t('tools.items.BuyCheck.title'));
  await app.pressControl(t('buyCheck.scan'));
  await app.chooseFile(t('photos.choosePhoto'), SWATCH_PHOTO);
  await app.tapPhoto(0.5, 0.5);
  await app.captureScreen('buy-check-from-tools');
});
