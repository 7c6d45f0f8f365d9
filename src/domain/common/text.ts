const NON_ASCII = /[^ -~]/;

/** Returns `text` in lower case, without accents or surrounding spaces, for comparing names. */
export function normalizeText(text: string): string {
  // `normalize` is a call into the platform's ICU on Hermes, and ASCII text does not need it.
  const unaccented = NON_ASCII.test(text)
    ? text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '')
    : text;
  return unaccented.toLowerCase().trim();
}

/** Returns `code` in NFKC and upper case, without spaces or hyphens, for comparing marker codes. */
export function normalizeCode(code: string): string {
  const composed = NON_ASCII.test(code) ? code.normalize('NFKC') : code;
  return composed.toUpperCase().replace(/[\s\u2010-\u2015\u2212-]/g, '');
}
