import { normalizeText } from '../common/text';

/** Words around a brand name that identify nothing, as in "My Copic markers". */
const FILLER_WORDS = new Set(
  [
    'and my alcohol marker markers pen pens collection',
    'mis rotuladores meine stifte mes marqueurs feutres meus marcadores miei pennarelli',
  ].flatMap(words => words.split(' ')),
);

/** Splits `text` into normalized words. British and American spellings give the same words. */
export function splitWords(text: string): string[] {
  return (
    normalizeText(text)
      .replace(/['’]/g, '')
      .replace('gray', 'grey')
      .replace('colour', 'color')
      .replace('no.', 'no ')
      .match(/[^\s,/()&-]+/g) ?? []
  );
}

/** Returns the same key for "Warm Gray No.5" and "warm grey 5". */
export function createNameKey(name: string): string {
  return splitWords(name)
    .join(' ')
    .replace(/\bno\b|[^a-z0-9]/g, '');
}

/** Splits the name or id of a brand or series into its identifying words. */
export function splitBrandWords(text: string): string[] {
  return splitWords(text.replace(/[+._]/g, ' ')).filter(word => !FILLER_WORDS.has(word));
}
