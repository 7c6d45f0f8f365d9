import { applyWarmLight, createStripedPng } from '../../test/support/images';
import { expect, test } from '../support/fixtures';
import { onboardWithOhuhuSet } from '../support/onboarding';

/** White paper, then the colours of Ohuhu BV315 and R210. */
const STRIPE_HEXES = ['#FFFFFF', '#396B98', '#DE859B'];

test.beforeEach(async ({ app }) => {
  await onboardWithOhuhuSet(app);
  await app.pressControl('Match', 'tab');
  await app.chooseFile('Take a photo', createStripedPng(STRIPE_HEXES.map(applyWarmLight)));
  await app.pressControl('Fix lighting');
  await app.tapPhoto(0.2, 0.5);
});

function getEaselCells(page) {
  return page.getByLabel(/, Ohuhu$/).filter({ visible: true });
}

test('colours kept from a warm-lit photo open on the easel', async ({ app, page }) => {
  await app.tapPhoto(0.5, 0.5);
  await app.pressControl('Keep');
  await app.tapPhoto(0.8, 0.5);
  await app.pressControl('Keep');

  await expect(app.getControl('button', 'Easel')).toBeInViewport();
  await app.pressControl('Easel');

  await expect(getEaselCells(page)).toHaveText([/^BV315/, /^R210/]);
});

test('the plan of a warm-lit photo opens on the easel', async ({ app, page }) => {
  await app.pressControl('See it in my markers');
  await app.pressControl('Easel');

  await expect(getEaselCells(page)).toHaveText([/^(BV315|R210)/, /^(BV315|R210)/]);
});
