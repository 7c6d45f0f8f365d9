import { test } from '../support/fixtures';

test('scene gallery', async ({ app, page, t }) => {
  await app.openRoute('SceneGallery');
  await app.captureScreen('scenes-all');
  await app.pressControl(t('scenes.categories.portraits'), 'radio');
  await app.captureScreen('scenes-portraits');
  await page.getByRole('searchbox').fill('zzz');
  await app.captureScreen('scenes-no-result');
  await app.pressControl(t('common.showAll'));
  await page.getByRole('searchbox').fill(t('scenes.roles.moon'));
  await app.captureScreen('scenes-search');
});

test('scene gallery without markers', async ({ app }) => {
  await app.openRoute('SceneGallery', { hasSampleData: false });
  await app.captureScreen('scenes-no-markers');
});
