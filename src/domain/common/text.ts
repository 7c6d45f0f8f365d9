const NON_ASCII = /[^ -~]/;

/** Returns `text` in lower case, without accents or surrounding spaces, for comparing names. */
export function normalizeText(text: string): string {
  // `normalize` is a call into the platform's ICU on Hermes, and ASCII text does not need it.
  const unaccented = NON_ASCII.test(text)
    ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
    : text;
  return unaccented.toLowerCase().trim();
}

/** Returns `code` in upper case, without accents, spaces, invisible marks, hyphens or number signs. */
export function normalizeCode(code: string): string {
  return normalizeText(code)
    .toUpperCase()
    .replace(/[\s#\u200b-\u2015\u2212-]/g, '');
}

/** Returns `text` on one line, with single spaces and none at either end. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Applies NFKC, removes invisible marks, and gives line breaks and hyphens one form each. */
export function normalizePastedText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, '')
    .replace(/[\u2010-\u2013\u2212]/g, '-');
}
