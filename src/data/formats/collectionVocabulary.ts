import { normalizeText } from '../../domain/common/text';
import type { InkLevel } from '../../domain/entities/ownedMarker';

export type Column =
  'brand' | 'series' | 'code' | 'name' | 'hex' | 'inkLevel' | 'refillNote' | 'quantity' | 'owned';

/** Comma-separated terms in English, Spanish, German, French, Portuguese and Italian. */
type TermLists = readonly string[];

/** When two headers name the same column, the earlier term is used. */
const COLUMN_TERMS: Record<Column, TermLists> = {
  brand: [
    'brand, brand name, manufacturer, maker, make',
    'marca, fabricante',
    'marke, hersteller',
    'marque, fabricant',
    'produttore',
  ],
  series: [
    'series, series name, range, line, product line',
    'serie, gama, línea',
    'reihe, produktlinie',
    'gamme',
    'linha',
    'gamma',
  ],
  code: [
    'code, new code, color code, colour code, marker code, color number, colour number, marker number, color no, colour no',
    'código, código de color',
    'farbcode, farbnummer, farb-nr',
    'code couleur, référence',
    'código da cor',
    'codice, codice colore',
    'sku, number, número, nummer, no, nr',
  ],
  name: [
    'name, color name, colour name, marker name, paint name',
    'nombre',
    'farbname, bezeichnung',
    'nom',
    'nome',
    'color, colour, farbe, couleur, cor, colore',
  ],
  hex: [
    'hex, hex code, hex value, hex color, hex colour, hexadecimal',
    'hex-wert, hexadezimal',
    'esadecimale',
  ],
  inkLevel: [
    'ink level, ink, ink status',
    'nivel de tinta, tinta',
    'füllstand, tintenstand, tinte',
    'niveau d’encre, encre',
    'livello di inchiostro, livello inchiostro, inchiostro',
    'level, status, condition, estado, zustand, état, stato',
  ],
  refillNote: [
    'refill note, refill notes, note, notes, comment, comments',
    'nota de recarga, nota, notas, comentario',
    'nachfüllnotiz, notiz, notizen, bemerkung, kommentar',
    'note de recharge, remarque, commentaire',
    'observação, observações',
    'nota di ricarica, commento',
  ],
  quantity: [
    'quantity, qty, count, amount',
    'cantidad',
    'anzahl, menge',
    'quantité',
    'quantidade',
    'quantità',
  ],
  owned: [
    'owned, own, have, in collection, own it, have it, got it, I own, I have, do I own it, do I have it',
    'tengo, lo tengo',
    'vorhanden, im besitz, besitz',
    'possédé',
    'tenho',
    'posseduto',
  ],
};

const INK_LEVEL_TERMS: Record<InkLevel, TermLists> = {
  full: ['full, ok, good, new', 'lleno', 'voll', 'plein', 'cheio', 'pieno'],
  low: [
    'low, running out, running low, almost empty',
    'queda poco, poco',
    'fast leer, wenig',
    'presque vide, bas',
    'acabando, pouco',
    'quasi finito',
  ],
  dry: [
    'dry, dried, dried out, dried up, empty',
    'seco, vacío',
    'eingetrocknet, trocken, leer',
    'sec, vide',
    'vazio',
    'secco, vuoto',
  ],
};

const ANSWER_TERMS: Record<'yes' | 'no', TermLists> = {
  yes: [
    'yes, y, true, x, owned, ✓, ✔, ✅, ☑',
    'sí, verdadero',
    'ja, wahr',
    'oui, vrai',
    'sim, verdadeiro',
    'vero',
  ],
  no: ['no, n, false, not owned, ❌, ☐', 'falso', 'nein, falsch', 'non, faux', 'não'],
};

function normalizeTerm(text: string): string {
  return normalizeText(text).replace(/[\s_.:?#()'’-]|\ufe0f/g, '');
}

export interface Term<Meaning> {
  meaning: Meaning;
  /** The position of the term among those of its meaning. */
  rank: number;
}

function indexTerms<Meaning extends string>(
  termsByMeaning: Record<Meaning, TermLists>,
): Map<string, Term<Meaning>> {
  const index = new Map<string, Term<Meaning>>();
  for (const meaning of Object.keys(termsByMeaning) as Meaning[]) {
    const terms = termsByMeaning[meaning].flatMap(termList => termList.split(','));
    terms.forEach((term, rank) => index.set(normalizeTerm(term), { meaning, rank }));
  }
  return index;
}

const COLUMNS_BY_TERM = indexTerms(COLUMN_TERMS);
const INK_LEVELS_BY_TERM = indexTerms(INK_LEVEL_TERMS);
const ANSWERS_BY_TERM = indexTerms(ANSWER_TERMS);

/** Reads "Colour #" as "Colour no", and ignores a hint in brackets, as in "Owned (Y/N)". */
export function parseColumnName(text: string): Term<Column> | undefined {
  const spellings = new Set([text.replace(/(?<=\w ?)#/, 'no'), text, text.split('(')[0]]);
  return Array.from(spellings, spelling => COLUMNS_BY_TERM.get(normalizeTerm(spelling))).find(
    Boolean,
  );
}

export function parseInkLevel(text: string): InkLevel | undefined {
  return INK_LEVELS_BY_TERM.get(normalizeTerm(text))?.meaning;
}

/** Reads a quantity, a yes or a no. Returns undefined for any other text. */
export function parseIsOwned(text: string): boolean | undefined {
  const quantity = normalizeText(text);
  if (/^\d[\d.,]*$/.test(quantity)) {
    return /[1-9]/.test(quantity);
  }
  const answer = ANSWERS_BY_TERM.get(normalizeTerm(text));
  return answer && answer.meaning === 'yes';
}
