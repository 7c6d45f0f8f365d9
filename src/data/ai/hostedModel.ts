import axios from 'axios';
import { AiError } from '../../domain/ai/aiError';
import type { AiProvider } from '../../domain/entities/settings';
import type { HostedDestination } from '../../domain/ports/ai';
import { geminiApi } from './geminiApi';
import { openRouterApi } from './openRouterApi';
import type { ProviderApi } from './providerApi';

export type ProviderBaseUrls = Record<AiProvider, string>;

/** The only hosts that the app's own code contacts. */
export const PROVIDER_BASE_URLS: ProviderBaseUrls = {
  openrouter: 'https://openrouter.ai',
  gemini: 'https://generativelanguage.googleapis.com',
};

const PROVIDER_APIS: Record<AiProvider, ProviderApi> = {
  openrouter: openRouterApi,
  gemini: geminiApi,
};

/** Sends `prompt` in one POST, without retries, and returns the model's text. Rejects with an AiError. */
export async function generateHostedText(
  baseUrls: ProviderBaseUrls,
  { provider, apiKey }: HostedDestination,
  prompt: string,
  signal: AbortSignal,
): Promise<string> {
  const api = PROVIDER_APIS[provider];
  const response = await axios
    .post<unknown>(baseUrls[provider] + api.path, api.createBody(prompt), {
      headers: api.createHeaders(apiKey),
      signal,
      validateStatus: () => true,
      // React Native stores and sends cookies by default.
      withCredentials: false,
    })
    .catch(() => {
      // The axios error is dropped because its config holds apiKey.
      throw new AiError('connectionFailed');
    });
  if (response.status !== 200) {
    throw new AiError(api.classifyError(response.status, response.data));
  }
  return api.readReplyText(response.data);
}
