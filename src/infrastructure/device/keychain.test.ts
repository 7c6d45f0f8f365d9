import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuthentication' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(async () => ({})),
  resetGenericPassword: jest.fn(),
}));

test('writes a device-only entry for the provider, without biometrics', async () => {
  await keychain.writeApiKey('gemini', 'test-key');

  expect(setGenericPassword).toHaveBeenCalledWith('gemini', 'test-key', {
    service: 'app.nibwise.ai.gemini',
    accessible: 'thisDeviceOnly',
    storage: 'noAuthentication',
  });
});

test('rejects a write that the library refuses', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(keychain.writeApiKey('gemini', 'test-key')).rejects.toThrow('gemini');
});

test.each([
  ['gemini', 'test-key'],
  ['openrouter', undefined],
])('reads only the entry of %s', async (provider, expectedKey) => {
  getGenericPassword.mockImplementation(
    async ({ service }) => service === 'app.nibwise.ai.gemini' && { password: 'test-key' },
  );

  expect(await keychain.readApiKey(provider)).toBe(expectedKey);
});

test('treats a read error as no key', async () => {
  getGenericPassword.mockRejectedValue(new Error('Decryption failed'));

  expect(await keychain.readApiKey('gemini')).toBeUndefined();
});

test('deletes the entry of the provider', async () => {
  await keychain.deleteApiKey('openrouter');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.nibwise.ai.openrouter' });
});
