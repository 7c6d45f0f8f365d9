import * as z from 'zod';
import { AiError, type AiFailure } from '../../domain/ai/aiError';
import { REPLY_JSON_SCHEMA } from './prompt';
import { classifyStatus, type ProviderApi } from './providerApi';

const MODEL = 'gemini-flash-lite-latest';

const errorResponseSchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ reason: z.string().optional() })).optional(),
  }),
});
const partSchema = z.object({ text: z.string().default(''), thought: z.boolean().optional() });
const candidateSchema = z.object({
  content: z.object({ parts: z.array(partSchema).optional() }).optional(),
  finishReason: z.string(),
});
const responseSchema = z.object({
  candidates: z.array(candidateSchema).optional(),
  promptFeedback: z.object({ blockReason: z.string().optional() }).optional(),
});

function classifyError(status: number, responseBody: unknown): AiFailure {
  const error = errorResponseSchema.safeParse(responseBody).data?.error;
  // An invalid key has status 400.
  if (status === 403 || error?.details?.some(({ reason }) => reason === 'API_KEY_INVALID')) {
    return 'keyRejected';
  }
  return error?.status === 'FAILED_PRECONDITION' ? 'unsupportedRegion' : classifyStatus(status);
}

function readReplyText(responseBody: unknown): string {
  const response = responseSchema.safeParse(responseBody).data;
  const candidate = response?.candidates?.[0];
  if (response?.promptFeedback?.blockReason) {
    throw new AiError('blockedReply');
  }
  if (!candidate) {
    throw new AiError('malformedReply');
  }
  if (candidate.finishReason !== 'STOP') {
    throw new AiError(candidate.finishReason === 'MAX_TOKENS' ? 'truncatedReply' : 'blockedReply');
  }
  return (candidate.content?.parts ?? [])
    .filter(({ thought }) => !thought)
    .map(({ text }) => text)
    .join('');
}

export const geminiApi: ProviderApi = {
  path: `/v1beta/models/${MODEL}:generateContent`,
  createHeaders: apiKey => ({ 'x-goog-api-key': apiKey }),
  createBody: prompt => ({
    contents: [{ role: 'user', parts: [{ text: prompt }] }],
    generationConfig: {
      responseMimeType: 'application/json',
      responseJsonSchema: REPLY_JSON_SCHEMA,
    },
  }),
  classifyError,
  readReplyText,
};
