import { createStripedPng } from '../../test/support/images';
import { test } from '../support/fixtures';

const SHARED_TEXT = [
  'PALETTE v1|Rainy window|analogous',
  'copic-sketch:B24|#8ACEF3',
  'copic-sketch:BG09|#01B1C9',
  'other-brand:X12|#35506B',
  'Have fun!',
].join('\n');

test('palette list', async ({ app, page, t }) => {
  await app.openRoute('Palettes');
  await app.captureScreen('palettes-list');
  await app.pressControl(t('common.moreOptions', { title: 'Autumn path' }));
  await app.captureScreen('palettes-list-menu');
  await app.pressControl(t('palettes.rename'));
  await page.getByLabel(t('palettes.name.label'), { exact: true }).fill('Golden October');
  await app.captureScreen('palettes-list-rename');
  await app.pressControl(t('common.save'));
  await page.getByRole('searchbox').fill('zebra');
  await app.captureScreen('palettes-list-no-results');
});

test('palettes without markers', async ({ app, t }) => {
  await app.openRoute('Palettes', { hasSampleData: false });
  await app.captureScreen('palettes-list-empty');
  await app.pressControl(t('palettes.sources.scheme'));
  await app.captureScreen('palettes-picker-no-markers');
});

test('scheme picker and draft', async ({ app, t }) => {
  await app.openRoute('SchemePicker');
  await app.captureScreen('palettes-picker');
  await app.pressControl(t('palettes.schemes.triad.name'));
  await app.captureScreen('palettes-editor-scheme');
  await app.pressControl(t('palettes.schemes.triad.name'));
  await app.captureScreen('palettes-sheet-schemes');
  await app.pressControl(t('palettes.schemes.split.name'));
  await app.pressControl(t('markers.colorCount', { count: 5 }));
  await app.captureScreen('palettes-sheet-count');
  await app.openRoute('Palettes');
  await app.pressControl(t('palettes.schemes.split.name'));
  await app.captureScreen('palettes-list-draft');
});

test('palette editor', async ({ app, page, t }) => {
  await app.openRoute('Palettes');
  await app.pressControl('Autumn path');
  await page.getByRole('checkbox').nth(1).click();
  await app.captureScreen('palettes-editor');
  await app.pressControl(t('palettes.editor.greyView'), 'checkbox');
  await app.captureScreen('palettes-editor-grey');
  await app.pressControl(t('palettes.vision.chip'));
  await app.captureScreen('palettes-sheet-vision');
  await app.pressControl(t('palettes.vision.deuteranopia.name'), 'radio');
  await app.captureScreen('palettes-editor-vision');
  await app.pressControl(/, Ohuhu/);
  await app.captureScreen('palettes-sheet-color');
  await app.pressControl(t('palettes.editor.replace'));
  await app.captureScreen('palettes-sheet-replace');
  await page.getByRole('dialog').getByRole('button', { name: /ΔE/ }).first().click();
  await app.pressControl(t('palettes.sources.scene'));
  await app.captureScreen('palettes-sheet-scenes');
});

test('palette from a photo', async ({ app, t }) => {
  await app.openRoute('Palettes');
  await app.pressControl(t('palettes.sources.photo'));
  await app.captureScreen('palettes-sheet-photo');
  await app.chooseFile(
    t('photos.choosePhoto'),
    createStripedPng(['#EFC25E', '#F0863C', '#84402D', '#8E8C50', '#4C5A64']),
  );
  await app.getControl('button', t('common.easel')).waitFor();
  await app.captureScreen('palettes-editor-photo');
  await app.pressControl(t('common.easel'));
  await app.captureScreen('palettes-easel');
});

test('palette with twelve colours', async ({ app, t }) => {
  await app.openRoute('PaletteEditor', {
    params: { start: { kind: 'saved', paletteId: 'samplepalette4' } },
  });
  await app.captureScreen('palettes-editor-full');
  await app.pressControl(t('common.easel'));
  await app.captureScreen('palettes-easel-full');
});

test('palette import', async ({ app, page, t }) => {
  await app.openRoute('PaletteImport');
  await app.captureScreen('palettes-import');
  await page.getByRole('textbox').fill('PALETTE v2|Rainy window|triad');
  await app.captureScreen('palettes-import-error');
  await page.getByRole('textbox').fill(SHARED_TEXT);
  await app.captureScreen('palettes-import-preview');
  await app.pressControl(t('palettes.import.action'));
  await app.captureScreen('palettes-editor-not-owned');
});

test('deleted palette', async ({ app }) => {
  await app.openRoute('PaletteEditor', {
    params: { start: { kind: 'saved', paletteId: 'deleted' } },
    hasSampleData: false,
  });
  await app.captureScreen('palettes-editor-missing');
});
