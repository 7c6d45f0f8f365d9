const UNITS = 'mm|cm|inch|inches|gsm|g(?:/m2)?|lbs?|ml|oz|dpi|px|pt|min|pcs?';

/** Stems in the six UI languages. A number before one of them is a count. */
const COUNTED_NOUNS = [
  'markers|pens\\b|colou?rs|(?:marker |colou?r )?set\\b|pack|piece|layer|coat|shades|times|minut|second|hour',
  'rotulador|capas?\\b|veces|segundo|hora',
  'stifte|farben|schicht|sekunde|stunde',
  'marqueur|feutre|couleur|couche|fois|heure',
  'marcador|cores|camada|vezes',
  'pennarell|strat[io]|volte',
].join('|');

/** A number after one of these words is an ordinal or a set size. */
const NUMBERED_NOUNS = [
  'steps?|layer|part|page|image|photo|fig|combo|option|day|(?:set|box|pack) of',
  'paso|capa|schritt|schicht|teil|seite|bild|[ée]tape|couche|passo|etapa|camada|fase|parte|foto',
].join('|');

const NOISE_PATTERNS: Record<string, RegExp> = {
  url: /(?:https?:\/\/|www\.|@)\S+/gi,
  hexColor: /#[0-9a-f]{6}\b/gi,
  date: /\b(?:\d{4}-\d\d-\d\d|\d\d?[/.-]\d\d?[/.-]20\d\d|\d\d?,? 20\d\d)\b/g,
  time: /\b\d\d?(?::\d\d)+\b/g,
  fraction: /(?<![\w/])[1-3][/⁄][2-4](?![\w/])/g,
  leadingDecimalPoint: /(?<![\w.])\.\d+/g,
  price: /[$€£¥] ?\d[\d.,]*|\b\d{1,4}(?:[.,]\d\d)? ?[$€£%°]/g,
  paperSize: /\bA[3-6]\b/g,
  dimensions: /\b\d\d?[x×]\d\d?\b/gi,
  quantity: /\b\d\d? ?[x×](?!\w)|(?<![a-z])[x×] ?\d\d?\b/gi,
  listItemNumber: /^\s*\d\d?[.)](?!\d)/g,
  inlineItemNumber: /(?<=[\d.;] )[1-9]\)(?= [a-z])/gi,
  toneRank: /(?<=\d)\(\d\)/g,
  measurement: new RegExp(`(?<![\\w-])\\d{1,4} ?(?:${UNITS})\\b`, 'g'),
  count: new RegExp(`(?<![\\w.-])[1-9]\\d{0,3}[ -](?=${COUNTED_NOUNS})`, 'gi'),
  ordinal: new RegExp(`(?<![a-z])(?:${NUMBERED_NOUNS})\\.? ?#?\\d{1,3}\\b`, 'gi'),
};

/** Replaces the parts of `line` that only resemble codes with spaces, so that offsets are kept. */
export function maskNoise(line: string): string {
  return Object.values(NOISE_PATTERNS).reduce(
    (maskedLine, pattern) => maskedLine.replace(pattern, match => ' '.repeat(match.length)),
    line,
  );
}
