import { AiError } from '../../domain/ai/aiError';
import type { AiPayload } from '../../domain/ai/aiPayload';
import { MAX_PALETTE_COLOR_COUNT } from '../../domain/entities/limits';

const MIN_REPLY_COLOR_COUNT = 3;

// The size of the user's palette is not in the payload, so the model always returns the maximum.
const INSTRUCTIONS = [
  'Suggest a colour palette for a drawing in alcohol markers.',
  'paletteMode is a colour scheme around baseMarker, "scene" to depict scene, or "free" for your own choice.',
  'Prefer the hex values of ownedMarkers, and include light, middle and dark tones.',
  `List ${MAX_PALETTE_COLOR_COUNT} different colours, most important first, so that any leading part is a good palette.`,
  'Reply with JSON only: {"colors":["#RRGGBB"]}',
].join('\n');

export const REPLY_JSON_SCHEMA = {
  type: 'object',
  properties: { colors: { type: 'array', items: { type: 'string' } } },
  required: ['colors'],
  additionalProperties: false,
};

export function createPrompt(payload: AiPayload): string {
  return `${INSTRUCTIONS}\n${JSON.stringify(payload)}`;
}

/**
 * Returns the distinct `#RRGGBB` values in `replyText` and discards the rest, because models wrap
 * JSON in prose or code fences. Throws an AiError below MIN_REPLY_COLOR_COUNT.
 */
export function parseReply(replyText: string): string[] {
  if (replyText.trim() === '') {
    throw new AiError('emptyReply');
  }
  const hexes = [...new Set(replyText.toUpperCase().match(/#[0-9A-F]{6}\b/g))];
  if (hexes.length < MIN_REPLY_COLOR_COUNT) {
    throw new AiError('malformedReply');
  }
  return hexes.slice(0, MAX_PALETTE_COLOR_COUNT);
}
