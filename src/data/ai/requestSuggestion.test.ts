import { createFakeServices } from '../../../test/fakes/fakeServices';
import { DEFAULT_SETTINGS } from '../../domain/entities/settings';
import { requestSuggestion } from './requestSuggestion';

let services;

beforeEach(() => {
  jest.useFakeTimers();
  services = createFakeServices();
  services.keychain.apiKeys.set('openrouter', 'test-key');
});

function sendRequest(settings = {}, cancelSignal = new AbortController().signal) {
  const allSettings = { ...DEFAULT_SETTINGS, aiEnabled: true, ...settings };
  return requestSuggestion(services, allSettings, {}, cancelSignal);
}

test('does not call the client while AI is disabled', async () => {
  await expect(sendRequest({ aiEnabled: false })).rejects.toThrow('aiEnabled');
  expect(services.aiClient.suggestColors).not.toHaveBeenCalled();
});

test('does not call a hosted model while offline', async () => {
  services.networkStatus.isOffline.mockResolvedValue(true);

  expect(await sendRequest()).toEqual({ status: 'failed', failure: 'offline' });
  expect(services.aiClient.suggestColors).not.toHaveBeenCalled();
});

test('calls the on-device model while offline', async () => {
  services.networkStatus.isOffline.mockResolvedValue(true);

  await sendRequest({ aiMode: 'device' });

  expect(services.aiClient.suggestColors).toHaveBeenCalledWith(
    {},
    { mode: 'device' },
    expect.any(AbortSignal),
  );
});

test('does not use the key of another provider', async () => {
  expect(await sendRequest({ aiProvider: 'gemini' })).toEqual({
    status: 'failed',
    failure: 'missingKey',
  });
});

test('discards a reply that arrives after cancellation', async () => {
  const controller = new AbortController();
  const result = sendRequest({}, controller.signal);

  controller.abort();

  expect(await result).toEqual({ status: 'cancelled' });
});

test('is still pending just before 30 s', async () => {
  const handleResult = jest.fn();
  services.aiClient.suspendNextRequest();
  sendRequest().then(handleResult);

  await jest.advanceTimersByTimeAsync(29_999);

  expect(handleResult).not.toHaveBeenCalled();
});
