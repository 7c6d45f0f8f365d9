import { AI_PROVIDERS } from '../../domain/entities/settings';
import type { Keychain } from '../../domain/ports/keychain';

export async function deleteApiKeys(keychain: Keychain): Promise<void> {
  await Promise.all(AI_PROVIDERS.map(provider => keychain.deleteApiKey(provider)));
}
