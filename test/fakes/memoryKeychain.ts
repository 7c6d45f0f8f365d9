import type { AiProvider } from '../../src/domain/entities/settings';
import type { Keychain } from '../../src/domain/ports/keychain';

export interface MemoryKeychain extends Keychain {
  apiKeys: Map<AiProvider, string>;
}

export function createMemoryKeychain(): MemoryKeychain {
  const apiKeys = new Map<AiProvider, string>();
  return {
    apiKeys,
    readApiKey: async provider => apiKeys.get(provider),
    async writeApiKey(provider, apiKey) {
      apiKeys.set(provider, apiKey);
    },
    async deleteApiKey(provider) {
      apiKeys.delete(provider);
    },
  };
}
