import type { AiProvider } from '../entities/settings';

/** Holds one API key per provider, so that a key never goes to another provider's host. */
export interface Keychain {
  /** Resolves to undefined when the key is missing or unreadable. */
  readApiKey(provider: AiProvider): Promise<string | undefined>;
  writeApiKey(provider: AiProvider, apiKey: string): Promise<void>;
  deleteApiKey(provider: AiProvider): Promise<void>;
}
