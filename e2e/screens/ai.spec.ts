import { expect, test } from '../support/fixtures';

async function openDisclosure(app, t, query = {}) {
  await app.openRoute('Settings', { query });
  await app.pressControl(t('ai.switch.label'), 'switch');
}

async function enableAi(app, t) {
  await app.pressControl(t('ai.disclosure.consent'));
  await app.getControl('button', t('backup.erase.row')).scrollIntoViewIfNeeded();
}

test('AI with an own key', async ({ app, page, t }) => {
  await openDisclosure(app, t);
  await app.captureScreen('ai-disclosure');
  await enableAi(app, t);
  await app.captureScreen('ai-settings');
  await app.pressControl(t('ai.provider'));
  await app.captureScreen('ai-provider');
  await app.pressControl('Gemini', 'radio');

  await app.pressControl(t('ai.key.label'));
  await app.captureScreen('ai-key');
  const keyField = page.getByLabel(t('ai.key.label'), { exact: true });
  await keyField.fill('not a key');
  await app.pressControl(t('ai.key.save'));
  await app.captureScreen('ai-key-invalid');
  await keyField.fill('test-key');
  await app.pressControl(t('ai.key.save'));
  await app.pressControl(t('ai.key.label'));
  await app.captureScreen('ai-key-saved');
  await app.pressControl(t('ai.key.remove'));
  await app.captureScreen('ai-key-removal');
});

test('AI on the device', async ({ app, page, t }) => {
  await openDisclosure(app, t, { aiModel: 'downloadable' });
  await app.captureScreen('ai-disclosure-android');
  await enableAi(app, t);
  await app.pressControl(t('ai.modes.device'), 'radio');
  await app.captureScreen('ai-model');
  await app.pressControl(t('ai.model.download'));
  await expect(page.getByRole('progressbar', { name: t('ai.model.download') })).toBeVisible();
  await app.captureScreen('ai-model-downloading');
  await page.getByText(t('ai.model.statuses.available')).waitFor();
  await app.captureScreen('ai-model-ready');

  await app.openRoute('Settings');
  await app.getControl('button', t('ai.model.useKey')).scrollIntoViewIfNeeded();
  await app.captureScreen('ai-model-unsupported');
});

async function requestSuggestion(app, t, query = {}) {
  const start = { kind: 'scheme', baseMarkerId: 'copic-ciao:B24', scheme: 'triad' };
  await app.openRoute('PaletteEditor', { params: { start }, query });
  await app.pressControl(t('ai.suggestion.button'));
}

test('AI suggestion from a provider', async ({ app, page, t }) => {
  await openDisclosure(app, t);
  await enableAi(app, t);
  await requestSuggestion(app, t, { offline: '' });
  await app.captureScreen('ai-suggestion-offline');

  await requestSuggestion(app, t);
  await app.captureScreen('ai-suggestion-no-key');
  await app.pressControl(t('ai.suggestion.enterKey'));
  await page.getByLabel(t('ai.key.label'), { exact: true }).fill('test-key');
  await app.pressControl(t('ai.key.save'));
  await app.captureScreen('ai-suggestion-pending');
  await expect(app.getControl('button', t('palettes.editor.undo'))).toBeEnabled();
  await app.captureScreen('ai-suggestion-applied');
});

test('AI suggestion that fails on the device', async ({ app, page, t }) => {
  await openDisclosure(app, t, { aiModel: 'available' });
  await enableAi(app, t);
  await app.pressControl(t('ai.modes.device'), 'radio');
  await page.getByText(t('ai.model.statuses.available')).waitFor();

  await requestSuggestion(app, t, { aiFailure: 'truncatedReply' });
  await app.captureScreen('ai-suggestion-pending-on-device');
  await page.getByText(t('ai.failures.truncatedReply')).waitFor();
  await app.captureScreen('ai-suggestion-failed');
});
