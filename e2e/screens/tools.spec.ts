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
