import { test } from '../support/fixtures';

test('matching the example picture', async ({ app, t }) => {
  await app.openRoute('Match');
  await app.captureScreen('match-intro');
  await app.pressControl(t('match.tryExample'));
  await app.getControl('button', t('photos.lighting.fix')).waitFor();
  await app.captureScreen('match-photo');
  await app.tapPhoto(0.5, 0.42);
  await app.captureScreen('match-results');
  await app.pressControl(t('match.keep'));
  await app.tapPhoto(0.5, 0.1);
  await app.pressControl(t('match.keep'));
  await app.captureScreen('match-kept');
  await app.pressControl(t('match.kept'));
  await app.captureScreen('match-kept-sheet');
  await app.pressControl(t('common.done'));
  await app.pressControl(t('photos.lighting.fix'));
  await app.tapPhoto(0.8, 0.8);
  await app.captureScreen('match-lighting');
});

test('photo failures', async ({ app, t }) => {
  await app.openRoute('Match', { hasSampleData: false, query: { camera: 'denied' } });
  await app.pressControl(t('photos.takePhoto'));
  await app.captureScreen('match-permission');
  await app.pressControl(t('common.cancel'));
  await app.chooseFile(t('photos.choosePhoto'), Buffer.from('not an image'));
  await app.captureScreen('match-unreadable');
  await app.pressControl(t('match.tryExample'));
  await app.tapPhoto(0.4, 0.7);
  await app.captureScreen('match-no-markers');
});

test('photo plan', async ({ app, page, t }) => {
  await app.openRoute('Match');
  await app.pressControl(t('match.tryExample'));
  await app.pressControl(t('photoPlan.open'));
  await app.getControl('button', t('photoPlan.save')).waitFor();
  await app.captureScreen('match-plan');
  await page.getByRole('button', { name: /%/ }).first().click();
  await app.captureScreen('match-plan-highlight');
});
