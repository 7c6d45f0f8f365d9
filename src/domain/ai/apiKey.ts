export const MAX_API_KEY_LENGTH = 500;

export type ApiKeyError = 'empty' | 'tooLong' | 'invalidCharacters';

/** Validates `text` without its surrounding whitespace. Providers change their prefixes, so none is required. */
export function findApiKeyError(text: string): ApiKeyError | undefined {
  const apiKey = text.trim();
  if (apiKey === '') {
    return 'empty';
  }
  if (apiKey.length > MAX_API_KEY_LENGTH) {
    return 'tooLong';
  }
  // The syntax of a bearer token.
  return /^[\w.~+/-]+=*$/.test(apiKey) ? undefined : 'invalidCharacters';
}
