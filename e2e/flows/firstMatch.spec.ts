import { createFlatPng } from '../../test/support/images';
import { expect, test } from '../support/fixtures';
import { onboardWithOhuhuSet } from '../support/onboarding';

test('a new user records a set, matches a photo and keeps the set after a restart', async ({
  app,
  page,
}) => {
  await onboardWithOhuhuSet(app);

  await app.pressControl('Match', 'tab');
  await app.chooseFile('Choose a photo', createFlatPng('#EE8A5E'));
  await app.tapPhoto(0.5, 0.5);
  await expect(page.getByText('#EE8A5E')).toBeVisible();
  await expect(page.getByRole('button', { name: /Ohuhu.*ΔE \d+\.\d/ })).toHaveCount(3);

  await page.reload();
  await expect(app.getControl('checkbox', 'Owned · 120')).toBeVisible();
});
