import { expect, test } from '../support/fixtures';
import { onboardWithOhuhuSet } from '../support/onboarding';

test('a new user in a shop skips a duplicate and buys a new colour', async ({ app, page }) => {
  await onboardWithOhuhuSet(app);
  await app.pressControl('Tools', 'tab');
  await app.pressControl('Buy check');

  await app.getControl('searchbox', 'Code or name').fill('E11');
  await app.pressControl(/^E11 .*Copic/);
  await expect(page.getByText('You already own one like it')).toBeVisible();

  await app.pressControl('Clear search');
  await app.getControl('searchbox', 'Code or name').fill('YG17');
  await expect(page.getByText('This one is new to you')).toBeVisible();

  await app.pressControl('I bought it');
  await app.pressControl('Check another');
  await expect(app.getControl('searchbox', 'Code or name')).toBeFocused();

  await app.pressControl('Back');
  await app.pressControl('Colours', 'tab');
  await expect(app.getControl('checkbox', 'Owned · 121')).toBeVisible();
});
