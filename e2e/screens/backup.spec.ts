import { readFileSync } from 'node:fs';
import { test } from '../support/fixtures';

test('backup and restore', async ({ app, page, t }) => {
  await app.openRoute('Settings');
  await app.pressControl(t('backup.zip'));
  await app.getControl('button', t('backup.saveFile')).waitFor();
  await app.captureScreen('backup-ready');
  await app.pressControl(t('backup.saveFile'));
  await app.pressControl(t('backup.restore'));
  await app.chooseFile(t('backup.fromZip'), Buffer.from('not a zip'), 'backup.zip');
  await page.getByText(t('backup.failed.open')).scrollIntoViewIfNeeded();
  await app.captureScreen('backup-error');
  await app.pressControl(t('backup.restore'));
  await app.chooseFile(
    t('backup.fromZip'),
    readFileSync('test/fixtures/version1/backup.zip'),
    'backup.zip',
  );
  await app.getControl('button', t('backup.confirm.replace')).waitFor();
  await app.captureScreen('backup-restore');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('backup.erase.row'));
  await app.captureScreen('backup-erase');
});
