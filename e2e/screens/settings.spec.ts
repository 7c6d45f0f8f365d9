import { test } from '../support/fixtures';

test('settings', async ({ app, t }) => {
  await app.openRoute('Settings');
  await app.captureScreen('settings');
  await app.pressControl(t('settings.about.row'));
  await app.captureScreen('settings-about');
});
