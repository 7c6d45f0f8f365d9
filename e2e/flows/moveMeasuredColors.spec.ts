import { readFileSync } from 'node:fs';
import { colorFirstPage, photographSheet, printSampleCharts } from '../support/chartPrinting';
import { createApp, expect, test } from '../support/fixtures';
import { onboardWithOhuhuSet } from '../support/onboarding';

test('a new user measures a chart page and finds the colours on a new phone', async ({
  app,
  browser,
  page,
  t,
}) => {
  await onboardWithOhuhuSet(app);
  const { blankHtml, inkHexes } = await printSampleCharts(app, page, t);
  const photo = await photographSheet(page, colorFirstPage(blankHtml, inkHexes));
  await app.chooseFile('Choose a photo', photo);
  await app.pressControl('Read the colours');
  await app.pressControl(/^Save \d+ colours/);
  const progressText = await page.getByText(/^[1-9]\d of 120 measured$/).textContent();

  await app.openRoute('Settings');
  await app.pressControl('Back up to a zip file');
  const download = page.waitForEvent('download');
  await app.pressControl('Save to a folder');
  const archive = readFileSync(await (await download).path());

  const newPage = await browser.newPage();
  const newApp = createApp(newPage, t);
  await newApp.openRoute(undefined, { hasSampleData: false });
  await newApp.pressControl('Restore a backup');
  await newApp.chooseFile('Choose a zip file', archive, 'backup.zip');
  await newApp.pressControl('Replace my data');
  await expect(newApp.getControl('button', /, Ohuhu, .*Measured/)).toBeVisible();

  await newApp.pressControl('Tools', 'tab');
  await newApp.pressControl('Read a chart');
  await expect(newPage.getByText(progressText)).toBeVisible();
  await newPage.close();
});
