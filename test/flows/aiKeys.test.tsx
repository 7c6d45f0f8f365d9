import { screen } from '@testing-library/react-native';
import { eraseUserData } from '../../src/data/storage/eraseUserData';
import { createFakeServices } from '../fakes/fakeServices';
import { getButton } from '../support/queries';
import { launchApp, renderApp, restartApp } from '../support/renderApp';
import { seedUserData } from '../support/storage';

const API_KEY = 'test-key-123';

async function pasteApiKey(clipboardText = API_KEY) {
  const app = await renderApp({ initialRoute: 'Settings', settings: { aiEnabled: true } });
  await app.services.clipboard.writeText(clipboardText);
  await app.user.press(getButton(/^API key/));
  await app.user.press(getButton('Paste'));
  return app;
}

async function saveApiKey(clipboardText?) {
  const app = await pasteApiKey(clipboardText);
  await app.user.press(getButton('Save key'));
  return app;
}

function createServicesWithKeys() {
  const services = createFakeServices();
  services.keychain.apiKeys.set('openrouter', API_KEY).set('gemini', API_KEY);
  return services;
}

test('masks the key', async () => {
  await pasteApiKey();

  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
});

test('saves a pasted key without surrounding whitespace', async () => {
  const { services } = await saveApiKey(` ${API_KEY}\n`);

  expect([...services.keychain.apiKeys]).toEqual([['openrouter', API_KEY]]);
});

test('refuses text that is not a key', async () => {
  const { services } = await saveApiKey(`Your key is ${API_KEY}`);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter only the key/);
  expect(services.keychain.apiKeys.size).toBe(0);
});

test('reports an empty clipboard', async () => {
  await pasteApiKey('');

  expect(screen.getByRole('alert')).toHaveTextContent(/nothing to paste/);
});

test('keeps the entered key when the keychain fails', async () => {
  const { user, services } = await pasteApiKey();
  jest.spyOn(services.keychain, 'writeApiKey').mockRejectedValue(new Error('Keystore failed'));

  await user.press(getButton('Save key'));

  expect(screen.getByRole('alert')).toHaveTextContent(/could not save the key/);
  expect(screen.getByLabelText('API key')).toHaveDisplayValue(API_KEY);
});

test('asks before it discards an entered key', async () => {
  const { user } = await pasteApiKey();

  await user.press(getButton('Cancel'));

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the key out of storage', async () => {
  const { services } = await saveApiKey();

  expect(JSON.stringify([...services.storage.values])).not.toContain(API_KEY);
});

test('keeps the key out of a backup', async () => {
  const { user, services } = await saveApiKey();

  await user.press(getButton(/^Copy .*as text/));

  const backupText = await services.clipboard.readText();
  expect(backupText).toContain('aiProvider');
  expect(backupText).not.toContain(API_KEY);
});

test('has no key for the other provider', async () => {
  const { user } = await saveApiKey();

  await user.press(getButton(/^Provider/));
  await user.press(screen.getByRole('radio', { name: /^Gemini/ }));

  expect(getButton(/^API key/)).toHaveTextContent(/Not set/);
});

test('keeps the key after a restart', async () => {
  const { services } = await saveApiKey();

  await restartApp(services, { initialRoute: 'Settings' });

  expect(getButton(/^API key/)).toHaveTextContent(/Saved/);
});

test('removes the key after a confirmation', async () => {
  const { user, services } = await saveApiKey();

  await user.press(getButton(/^API key/));
  await user.press(getButton('Remove key'));
  await user.press(getButton('Remove'));

  expect(services.keychain.apiKeys.size).toBe(0);
});

test('deletes the keys of a previous install', async () => {
  const { services } = await launchApp(createServicesWithKeys());

  expect(services.keychain.apiKeys.size).toBe(0);
});

test('starts a fresh install although the keychain fails', async () => {
  const services = createFakeServices();
  jest.spyOn(services.keychain, 'deleteApiKey').mockRejectedValue(new Error('Keystore failed'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  await launchApp(services);

  expect(getButton(/^Skip/)).toBeOnTheScreen();
});

test('deletes the keys with the rest of the user data', async () => {
  const services = createServicesWithKeys();

  await eraseUserData(services, await seedUserData(services, {}));

  expect(services.keychain.apiKeys.size).toBe(0);
});
