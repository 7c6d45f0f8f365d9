import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { getMarker } from '../support/markers';
import { listEditorCodes } from '../support/paletteQueries';
import { STARTER_MARKER_IDS } from '../support/palettes';
import { getButton } from '../support/queries';
import { advanceTime, renderApp } from '../support/renderApp';

const INITIAL_CODES = ['R29', 'B24', 'YG17'];
/** The starter markers nearest to the fake client's colours. */
const SUGGESTED_CODES = ['G28', 'Y15', 'BV08'];

async function renderEditor(settings = { aiEnabled: true }) {
  const markerIds = INITIAL_CODES.map(code => `copic-sketch:${code}`);
  const app = await renderApp({
    initialRoute: 'PaletteEditor',
    params: { start: { kind: 'markers', markerIds, source: 'import', name: 'For Ana' } },
    ownedMarkerIds: STARTER_MARKER_IDS,
    settings,
  });
  app.services.keychain.apiKeys.set('openrouter', 'test-key');
  return { ...app, aiClient: app.services.aiClient };
}

test('offers no suggestion while AI is disabled', async () => {
  await renderEditor({ aiEnabled: false });

  expect(listEditorCodes()).toEqual(INITIAL_CODES);
  expect(screen.queryByText('Suggest with AI')).toBeNull();
});

test('snaps the suggested colours to owned markers', async () => {
  const { user } = await renderEditor();

  await user.press(getButton('Suggest with AI'));

  expect(listEditorCodes()).toEqual(SUGGESTED_CODES);
});

test('sends only the disclosed fields', async () => {
  const { user, aiClient } = await renderEditor();

  await user.press(getButton('Suggest with AI'));

  expect(aiClient.suggestColors.mock.calls[0][0]).toEqual({
    brands: ['Copic'],
    paletteMode: 'free',
    scene: null,
    baseMarker: null,
    ownedMarkers: expect.arrayContaining(
      STARTER_MARKER_IDS.map(getMarker).map(({ code, hex }) => ({ code, hex })),
    ),
  });
});

test('keeps a locked colour', async () => {
  const { user } = await renderEditor();

  await user.press(screen.getByLabelText(/^Lock YG17/));
  await user.press(getButton('Suggest with AI'));

  expect(listEditorCodes()).toEqual(['Y15', 'BV08', 'YG17']);
});

test('undoes a suggestion', async () => {
  const { user } = await renderEditor();

  await user.press(getButton('Suggest with AI'));
  await user.press(getButton(/^Undo/));

  expect(listEditorCodes()).toEqual(INITIAL_CODES);
});

test('says that AI is unavailable while offline', async () => {
  const { user, services } = await renderEditor();
  services.networkStatus.isOffline.mockResolvedValue(true);

  await user.press(getButton('Suggest with AI'));

  expect(screen.getByText('AI unavailable; offline features still work')).toBeOnTheScreen();
});

test('reports a timeout after 30 s', async () => {
  const { user, aiClient } = await renderEditor();
  aiClient.suspendNextRequest();

  await user.press(getButton('Suggest with AI'));
  await advanceTime(30_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/took too long/);
});

test.each([
  ['keyRejected', /rejected your key/],
  ['noCredit', /out of credit/],
  ['rateLimited', /request limit/],
  ['serverError', /server problem/],
  ['blockedReply', /blocked the answer/],
  ['truncatedReply', /cut off/],
  ['malformedReply', /not a palette/],
])('names the cause of %s', async (failure, expectedMessage) => {
  const { user, aiClient } = await renderEditor();
  aiClient.failNextRequest(failure);

  await user.press(getButton('Suggest with AI'));

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('leaves the palette unchanged after a failure', async () => {
  const { user, aiClient } = await renderEditor();
  aiClient.failNextRequest('serverError');

  await user.press(getButton('Suggest with AI'));
  await user.press(getButton('Cancel'));

  expect(listEditorCodes()).toEqual(INITIAL_CODES);
});

test('retries when the user asks', async () => {
  const { user, aiClient } = await renderEditor();
  aiClient.failNextRequest('serverError');

  await user.press(getButton('Suggest with AI'));
  await user.press(getButton('Try again'));

  expect(listEditorCodes()).toEqual(SUGGESTED_CODES);
});

test('repeats the request with a newly entered key', async () => {
  const { user, aiClient } = await renderEditor();
  aiClient.failNextRequest('keyRejected');

  await user.press(getButton('Suggest with AI'));
  await user.press(getButton('Enter a key'));
  await user.paste(screen.getByLabelText('API key'), 'new-test-key');
  await user.press(getButton('Save key'));

  expect(aiClient.suggestColors.mock.lastCall[1].apiKey).toBe('new-test-key');
});

test('aborts the request on Cancel', async () => {
  const { user, aiClient } = await renderEditor();
  aiClient.suspendNextRequest();

  await user.press(getButton('Suggest with AI'));
  await user.press(getButton('Cancel'));

  const [, , signal] = aiClient.suggestColors.mock.lastCall;
  expect(signal.aborted).toBe(true);
});

test('keeps a pending request when the phone rotates', async () => {
  const { user, aiClient } = await renderEditor();
  aiClient.suspendNextRequest();
  await user.press(getButton('Suggest with AI'));

  const landscape = { width: 844, height: 390, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: landscape, screen: landscape }));

  expect(screen.getByText('Asking OpenRouter for a palette…')).toBeOnTheScreen();
});

test('opens Settings when the on-device model is not ready', async () => {
  const { user, aiClient } = await renderEditor({ aiEnabled: true, aiMode: 'device' });
  aiClient.failNextRequest('modelUnavailable');

  await user.press(getButton('Suggest with AI'));
  await user.press(getButton('Open Settings'));

  expect(screen.getByRole('heading', { name: 'Optional AI' })).toBeOnTheScreen();
});
