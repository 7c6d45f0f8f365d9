import type { AiFailure } from '../../domain/ai/aiError';

/** The HTTP API of one hosted provider. */
export interface ProviderApi {
  /** Appended to the provider's base URL. */
  path: string;
  createHeaders(apiKey: string): Record<string, string>;
  createBody(prompt: string): object;
  /** Classifies a response whose `status` is not 200. Its body may not be JSON. */
  classifyError(status: number, responseBody: unknown): AiFailure;
  /** Returns the model's text from a 200 response, or throws an AiError. */
  readReplyText(responseBody: unknown): string;
}

const FAILURES_BY_STATUS: Record<number, AiFailure | undefined> = {
  401: 'keyRejected',
  402: 'noCredit',
  404: 'modelNotFound',
  408: 'timeout',
  429: 'rateLimited',
  504: 'timeout',
  524: 'timeout',
};

/** Classifies the HTTP statuses that mean the same at every provider. */
export function classifyStatus(status: number): AiFailure {
  return FAILURES_BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'requestRejected');
}
