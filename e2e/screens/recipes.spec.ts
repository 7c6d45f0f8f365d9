import { test } from '../support/fixtures';

async function enterRecipe(app, t, text) {
  const field = app.getControl('textbox', t('translator.input.label'));
  await field.fill(text);
  await field.blur();
}

test('translating the example', async ({ app, t }) => {
  await app.openRoute('Translator');
  await app.captureScreen('translator-intro');
  await app.pressControl(t('translator.intro.tryExample'));
  await app.getControl('button', 'E11:').waitFor();
  await app.captureScreen('translator-result');
  await app.pressControl(t('translator.input.edit'));
  await app.captureScreen('translator-editing');
  await app.pressControl(t('common.done'));
  await app.pressControl('E11:');
  await app.captureScreen('translator-replace');
  await app.pressControl(/^YR33 .*ΔE/);
  await app.pressControl(t('translator.target.any'));
  await app.captureScreen('translator-target');
  await app.pressControl('Copic', 'radio');
  await app.captureScreen('translator-missing');
  await app.pressControl(t('translator.saveAsRecipe'));
  await app.captureScreen('translator-save');
});

test('questions about a recipe', async ({ app, t }) => {
  await app.openRoute('Translator');
  await enterRecipe(app, t, 'Moon: Y000, Y00, Y23, then a rim of CG3 or Y999');
  await app.getControl('button', 'CG3').waitFor();
  await app.captureScreen('translator-unknown');
  await app.pressControl('CG3');
  await app.captureScreen('translator-unknown-sheet');
  await app.openRoute('Translator');
  await enterRecipe(app, t, 'R22, R27');
  await app.getControl('radio', 'Ohuhu').waitFor();
  await app.captureScreen('translator-ambiguous');
  await app.pressControl('Ohuhu', 'radio');
  await app.captureScreen('translator-numbering');
});

test('recipes that cannot be translated', async ({ app, t }) => {
  await app.openRoute('Translator');
  await enterRecipe(app, t, 'Thanks for watching!');
  await app.captureScreen('translator-no-codes');
  await enterRecipe(app, t, 'A long tutorial. '.repeat(6000));
  await app.captureScreen('translator-too-long');
});

test('a new user', async ({ app, t }) => {
  await app.openRoute('Recipes', { hasSampleData: false });
  await app.captureScreen('recipes-empty');
  await app.pressControl(t('recipes.empty.create'));
  await app.pressControl(t('common.save'));
  await app.captureScreen('recipes-editor-invalid');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('recipes.empty.translate'));
  await app.captureScreen('translator-no-markers');
});

test('browsing and editing recipes', async ({ app, t }) => {
  await app.openRoute('Recipes');
  await app.captureScreen('recipes-list');
  await app.getControl('searchbox', t('recipes.search')).fill('dragon');
  await app.captureScreen('recipes-no-results');
  await app.pressControl(t('common.showAll'));
  await app.pressControl('Ripe peach');
  await app.captureScreen('recipes-detail');
  await app.pressControl(t('common.edit'));
  await app.pressControl('YR33');
  await app.captureScreen('recipes-editor');
  await app.getControl('button', t('recipes.sourceBrand')).scrollIntoViewIfNeeded();
  await app.captureScreen('recipes-editor-photo');
  await app.pressControl(t('common.cancel'));
  await app.pressControl(t('recipes.delete'));
  await app.pressControl('Shallow sea');
  await app.captureScreen('recipes-detail-no-photo');
});
