import { test } from '../support/fixtures';

test('tools and blends', async ({ app, t }) => {
  await app.openRoute('Tools');
  await app.captureScreen('tools');
  await app.pressControl(t('tools.items.Blends.title'));
  await app.pressControl(t('markers.families.blue'), 'radio');
  await app.captureScreen('tools-blends');
});

test('blends without markers', async ({ app }) => {
  await app.openRoute('Blends', { hasSampleData: false });
  await app.captureScreen('tools-blends-empty');
});

test('each tool, opened from the list', async ({ app, page, t }) => {
  /** On a phone, the previous tool covers the list. */
  async function openTool(toolName) {
    if (await app.getControl('button', t('common.back')).isVisible()) {
      await app.pressControl(t('common.back'));
    }
    await app.pressControl(t(`tools.items.${toolName}.title`));
  }

  await app.openRoute('Tools');
  await openTool('Translator');
  await app.pressControl(t('translator.intro.tryExample'));
  await app.captureScreen('tools-translator');
  await openTool('BuyCheck');
  await page.getByRole('searchbox').fill('R156');
  await app.captureScreen('tools-buy-check');
  await openTool('ShoppingList');
  await app.captureScreen('tools-shopping-list');
  await app.pressControl(t('shopping.views.sets'), 'radio');
  await app.captureScreen('tools-shopping-sets');
  await openTool('ImportExport');
  await app.captureScreen('tools-import-export');
  await openTool('Translator');
  await app.captureScreen('tools-translator-reopened');
});
