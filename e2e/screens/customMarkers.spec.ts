import { createStripedPng } from '../../test/support/images';
import { test } from '../support/fixtures';

test('creating and editing a custom marker', async ({ app, page, t }) => {
  await app.openRoute('CustomMarkerEditor', { hasSampleData: false });
  await app.captureScreen('custom-marker-empty');
  await app.getControl('textbox', t('markers.brand')).fill('Copic');
  await app.getControl('textbox', t('customMarkers.code')).fill('B24');
  await app.pressControl(t('common.save'));
  await app.captureScreen('custom-marker-errors');

  await app.pressControl(t('customMarkers.photo.pick'));
  await app.chooseFile(
    t('photos.choosePhoto'),
    createStripedPng(['#F2EEE6', '#E04F5F', '#F2EEE6']),
  );
  await app.getControl('button', t('photos.lighting.fix')).waitFor();
  await app.captureScreen('custom-marker-photo');
  await app.tapPhoto(0.5, 0.5);
  await app.captureScreen('custom-marker-photo-sample');
  await app.pressControl(t('customMarkers.photo.use'));

  await app.getControl('textbox', t('markers.brand')).fill('Acme');
  await app.getControl('textbox', t('customMarkers.name')).fill('Wild Rose');
  await app.pressControl(t('common.save'));
  await app.pressControl('B24 Wild Rose');
  await page.getByRole('button', { name: t('common.edit'), exact: true }).click();
  await app.captureScreen('custom-marker-edit');
  await app.pressControl(t('common.delete'));
  await app.captureScreen('custom-marker-deleted');
});
