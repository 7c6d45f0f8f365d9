import { createOnDeviceModel } from './onDeviceModel';

let nativeModule;
let subscription;
let model;
let controller;

beforeEach(() => {
  subscription = { remove: jest.fn() };
  nativeModule = {
    getStatus: jest.fn(async () => 'downloadable'),
    downloadModel: jest.fn(async () => {}),
    generateText: jest.fn(async () => 'reply'),
    cancelGeneration: jest.fn(),
    onDownloadProgress: jest.fn(() => subscription),
  };
  model = createOnDeviceModel(nativeModule);
  controller = new AbortController();
});

test('is unsupported without the native module', async () => {
  expect(await createOnDeviceModel(null).getStatus()).toBe('unsupported');
});

test('returns the native status', async () => {
  expect(await model.getStatus()).toBe('downloadable');
});

test('treats a failed status check as unsupported', async () => {
  nativeModule.getStatus.mockRejectedValue(new Error('AICore is not installed'));

  expect(await model.getStatus()).toBe('unsupported');
});

test('reports download progress only when the size is known', async () => {
  const handleProgress = jest.fn();
  const download = model.downloadModel(handleProgress);
  const [emitProgress] = nativeModule.onDownloadProgress.mock.calls[0];

  emitProgress({ downloadedBytes: 10, totalBytes: 0 });
  emitProgress({ downloadedBytes: 50, totalBytes: 200 });
  await download;

  expect(handleProgress.mock.calls).toEqual([[0.25]]);
});

test('unsubscribes after a failed download', async () => {
  nativeModule.downloadModel.mockRejectedValue({ code: 'noDiskSpace' });

  await Promise.allSettled([model.downloadModel(jest.fn())]);

  expect(subscription.remove).toHaveBeenCalled();
});

test.each([
  ['modelBusy', 'modelBusy'],
  ['EUNSPECIFIED', 'unexpected'],
])('converts the rejection code %s to %s', async (code, failure) => {
  nativeModule.generateText.mockRejectedValue({ code });

  await expect(model.generateText('prompt', controller.signal)).rejects.toMatchObject({ failure });
});

test('cancels a running generation when the signal aborts', () => {
  model.generateText('prompt', controller.signal);

  controller.abort();

  expect(nativeModule.cancelGeneration).toHaveBeenCalled();
});

test('ignores the signal of a finished generation', async () => {
  await model.generateText('prompt', controller.signal);

  controller.abort();

  expect(nativeModule.cancelGeneration).not.toHaveBeenCalled();
});

test('does not generate for an aborted signal', async () => {
  controller.abort();

  await Promise.allSettled([model.generateText('prompt', controller.signal)]);

  expect(nativeModule.generateText).not.toHaveBeenCalled();
});
