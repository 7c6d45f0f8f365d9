import { test } from '../support/fixtures';

test('onboarding', async ({ app, page, t }) => {
  await app.openRoute(undefined, { hasSampleData: false });
  await app.captureScreen('setup-welcome');
  await app.pressControl(t('settings.language'));
  await app.captureScreen('setup-language');
  await app.pressControl(t('settings.systemLanguage'), 'radio');
  await app.pressControl(t('setup.start'));
  await page.getByRole('searchbox').fill('zzz');
  await app.captureScreen('setup-brands-no-result');
  await page.getByRole('searchbox').fill('');
  await app.pressControl('Ohuhu');
  await app.pressControl('320 Colors', 'switch');
  await app.captureScreen('setup-sets');
  await app.pressControl(t('setup.modes.singles'), 'radio');
  await app.captureScreen('setup-singles');
  await app.pressControl(t('common.done'));
  await app.captureScreen('setup-brands');
});
