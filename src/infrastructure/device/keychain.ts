import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { AiProvider } from '../../domain/entities/settings';
import type { Keychain } from '../../domain/ports/keychain';

function getServiceName(provider: AiProvider): string {
  return `app.nibwise.ai.${provider}`;
}

export const keychain: Keychain = {
  async readApiKey(provider) {
    try {
      const credentials = await getGenericPassword({ service: getServiceName(provider) });
      return credentials ? credentials.password : undefined;
    } catch {
      // Android cannot decrypt an entry whose Keystore key is gone.
      return undefined;
    }
  },
  async writeApiKey(provider, apiKey) {
    // Do not pass accessControl: the manifest removes the biometric permissions that it needs.
    const result = await setGenericPassword(provider, apiKey, {
      service: getServiceName(provider),
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for provider ${provider}`);
    }
  },
  async deleteApiKey(provider) {
    await resetGenericPassword({ service: getServiceName(provider) });
  },
};
