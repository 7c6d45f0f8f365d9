export const AI_FAILURES = [
  'offline',
  'connectionFailed',
  'timeout',
  'missingKey',
  'keyRejected',
  'noCredit',
  'rateLimited',
  'unsupportedRegion',
  'modelNotFound',
  'requestRejected',
  'serverError',
  'blockedReply',
  'truncatedReply',
  'emptyReply',
  'malformedReply',
  'modelUnavailable',
  'modelBusy',
  'noDiskSpace',
  'unexpected',
] as const;
export type AiFailure = (typeof AI_FAILURES)[number];

/** It has no `cause`, because an HTTP client's error holds the API key. */
export class AiError extends Error {
  readonly failure: AiFailure;

  constructor(failure: AiFailure) {
    super(`AI request failed: ${failure}`);
    this.failure = failure;
  }
}

export function getAiFailure(error: unknown): AiFailure {
  return error instanceof AiError ? error.failure : 'unexpected';
}
