import type { AiProvider } from '../../../domain/entities/settings';

interface ProviderDetails {
  name: string;
  /** The page that issues API keys. It is shown as text. */
  keyPageAddress: string;
}

export const PROVIDER_DETAILS: Record<AiProvider, ProviderDetails> = {
  openrouter: { name: 'OpenRouter', keyPageAddress: 'openrouter.ai/keys' },
  gemini: { name: 'Gemini', keyPageAddress: 'aistudio.google.com/apikey' },
};
