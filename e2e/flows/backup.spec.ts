import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from '../support/fixtures';

test('a saved backup is a valid zip that restores the erased data', async ({ app, page }) => {
  await app.openRoute();
  const ownedLabel = await app.getControl('checkbox', 'Owned').textContent();
  await app.pressControl('Settings');
  await app.pressControl('Back up to a zip file');
  const download = page.waitForEvent('download');
  await app.pressControl('Save to a folder');
  const archivePath = await (await download).path();
  expect(execFileSync('unzip', ['-t', archivePath]).toString()).toMatch(/photos\/\w+\.jpg +OK/);

  await app.pressControl('Erase all data');
  await app.pressControl('Erase everything');
  await app.getControl('button', 'Choose my markers').waitFor();
  await app.pressControl('Restore a backup');
  await app.chooseFile('Choose a zip file', readFileSync(archivePath), 'backup.zip');
  await app.pressControl('Replace my data');

  await expect(app.getControl('checkbox', ownedLabel)).toBeVisible();
});
