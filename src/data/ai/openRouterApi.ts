import * as z from 'zod';
import { AiError, type AiFailure } from '../../domain/ai/aiError';
import { REPLY_JSON_SCHEMA } from './prompt';
import { classifyStatus, type ProviderApi } from './providerApi';

const MODEL = '~google/gemini-flash-latest';
/** Reasoning counts against this limit, so it is far above the length of the reply. */
const MAX_COMPLETION_TOKENS = 4096;

const errorSchema = z.object({ code: z.number().catch(500) });
const messageSchema = z.object({
  content: z.union([z.string(), z.array(z.object({ text: z.string().default('') }))]).nullish(),
  refusal: z.string().nullish(),
});
const choiceSchema = z.object({
  message: messageSchema.nullish(),
  finish_reason: z.string().nullish(),
  error: errorSchema.nullish(),
});
const responseSchema = z.object({
  choices: z.array(choiceSchema).optional(),
  error: errorSchema.nullish(),
});

function classifyError(status: number): AiFailure {
  return status === 403 ? 'blockedReply' : classifyStatus(status);
}

function readReplyText(responseBody: unknown): string {
  const response = responseSchema.safeParse(responseBody).data;
  const choice = response?.choices?.[0];
  // A failure during generation arrives with status 200.
  const error = response?.error ?? choice?.error;
  if (error) {
    throw new AiError(classifyError(error.code));
  }
  if (!choice) {
    throw new AiError('malformedReply');
  }
  if (choice.finish_reason === 'error') {
    throw new AiError('serverError');
  }
  if (choice.finish_reason === 'length') {
    throw new AiError('truncatedReply');
  }
  if (choice.finish_reason === 'content_filter' || choice.message?.refusal) {
    throw new AiError('blockedReply');
  }
  const content = choice.message?.content ?? '';
  return typeof content === 'string' ? content : content.map(({ text }) => text).join('');
}

export const openRouterApi: ProviderApi = {
  path: '/api/v1/chat/completions',
  createHeaders: apiKey => ({ Authorization: `Bearer ${apiKey}` }),
  createBody: prompt => ({
    model: MODEL,
    messages: [{ role: 'user', content: prompt }],
    max_completion_tokens: MAX_COMPLETION_TOKENS,
    response_format: {
      type: 'json_schema',
      json_schema: { name: 'palette', strict: true, schema: REPLY_JSON_SCHEMA },
    },
    // By default OpenRouter also routes to hosts that ignore the schema or keep prompts.
    provider: { require_parameters: true, data_collection: 'deny' },
  }),
  classifyError,
  readReplyText,
};
