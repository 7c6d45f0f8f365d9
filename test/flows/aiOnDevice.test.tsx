import { screen } from '@testing-library/react-native';
import { AiError } from '../../src/domain/ai/aiError';
import { createFakeOnDeviceModel } from '../fakes/fakeAi';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton } from '../support/queries';
import { renderApp } from '../support/renderApp';

const DEVICE_SETTINGS = { aiEnabled: true, aiMode: 'device' };

async function renderSettings(modelStatus, settings = {}) {
  const onDeviceModel = createFakeOnDeviceModel(modelStatus);
  const services = { ...createFakeServices(), onDeviceModel };
  const { user } = await renderApp({ initialRoute: 'Settings', services, settings });
  return { user, onDeviceModel };
}

async function openDisclosure(modelStatus) {
  const app = await renderSettings(modelStatus);
  await app.user.press(screen.getByRole('switch', { name: 'AI suggestions' }));
  return app;
}

test('discloses the download and the diagnostics on a platform with the model', async () => {
  await openDisclosure('unsupported');

  expect(screen.getByText(/downloads a model.*usage diagnostics/)).toBeOnTheScreen();
});

test('omits the diagnostics on a platform without the model', async () => {
  await openDisclosure(undefined);

  expect(screen.queryByText(/usage diagnostics/)).toBeNull();
});

test('does not query the model before consent', async () => {
  const { onDeviceModel } = await openDisclosure('available');

  expect(onDeviceModel.getStatus).not.toHaveBeenCalled();
});

test('hides the option on an unsupported phone', async () => {
  await renderSettings('unsupported', { aiEnabled: true });

  expect(screen.queryByRole('radio', { name: 'On this device' })).toBeNull();
});

test('offers the download without starting it', async () => {
  const { user, onDeviceModel } = await renderSettings('downloadable', { aiEnabled: true });

  await user.press(screen.getByRole('radio', { name: 'On this device' }));

  expect(getButton('Download the model')).toBeOnTheScreen();
  expect(onDeviceModel.downloadModel).not.toHaveBeenCalled();
});

test('shows the progress of a download', async () => {
  const { user, onDeviceModel } = await renderSettings('downloadable', DEVICE_SETTINGS);
  onDeviceModel.downloadModel.mockImplementation(onProgress => new Promise(() => onProgress(0.4)));

  await user.press(getButton('Download the model'));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('is ready after the download', async () => {
  const { user } = await renderSettings('downloadable', DEVICE_SETTINGS);

  await user.press(getButton('Download the model'));

  expect(screen.getByText(/^Ready/)).toBeOnTheScreen();
});

test('follows a running download to its end', async () => {
  await renderSettings('downloading', DEVICE_SETTINGS);

  expect(await screen.findByText(/^Ready/)).toBeOnTheScreen();
});

test.each([
  ['noDiskSpace', /Free some space/],
  ['unexpected', /The download failed/],
])('explains a download that fails with %s', async (failure, expectedMessage) => {
  const { user, onDeviceModel } = await renderSettings('downloadable', DEVICE_SETTINGS);
  onDeviceModel.downloadModel.mockRejectedValue(new AiError(failure));

  await user.press(getButton('Download the model'));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('offers the own-key mode when the stored mode is unsupported', async () => {
  const { user } = await renderSettings(undefined, DEVICE_SETTINGS);

  await user.press(getButton('Use my own key'));

  expect(getButton(/^API key/)).toBeOnTheScreen();
});
