import { expect, test } from '../support/fixtures';
import { onboardWithOhuhuSet } from '../support/onboarding';

const TUTORIAL = `My Copic portrait, start to finish
Skin: cover the face with E00, shade with E11 and deepen under the hair with E13.
Cheeks: a touch of R20 while the ink is wet.`;

test('a new user with Ohuhu markers saves a Copic skin tutorial and opens it on the easel', async ({
  app,
  page,
}) => {
  await onboardWithOhuhuSet(app);
  await page.evaluate(text => navigator.clipboard.writeText(text), TUTORIAL);

  await app.pressControl('Tools', 'tab');
  await app.pressControl('Recipe translator');
  await app.pressControl('Paste');
  await expect(page.getByRole('button', { name: /^\w+: .*Ohuhu.*ΔE/ })).toHaveText([
    /^E00/,
    /^E11/,
    /^E13/,
    /^R20/,
  ]);

  await app.pressControl('Save as recipe');
  await app.pressControl(/^Save$/);
  await page.getByText('Saved in Recipes').waitFor();
  await app.pressControl('Back');
  await app.pressControl('Recipes');
  await app.pressControl('Skin, Cheeks');
  await app.pressControl('Easel');

  await expect(app.getControl('button', 'Delete recipe')).toBeHidden();
  await expect(page.getByText('YR33', { exact: true }).last()).toBeVisible();
});
