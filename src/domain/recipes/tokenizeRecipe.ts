import { createNameKey } from '../catalog/nameWords';
import type { Catalog } from '../entities/catalog';
import { isCatalogCode } from './codeSpellings';
import { maskNoise } from './maskNoise';

/** Character offsets. `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** A 'code' has letters and digits in the shape of a code, whether or not a brand has it. */
  kind: 'code' | 'number' | 'word';
  text: string;
  /** `text` normalized with createNameKey. */
  nameKey: string;
}

export interface RecipeLine {
  text: string;
  /** `text` after maskNoise. */
  maskedText: string;
  /** The offset of the line in the whole text. Token offsets are relative to the line. */
  offset: number;
  tokens: Token[];
}

const WORD_CHARACTER = '[0-9A-Za-zÀ-ÖØ-öø-ɏ]';
/** A paste that lost its line breaks runs a code into the next one or into a label: "E11Hair". */
const CODE_END = `(?:(?!${WORD_CHARACTER})|(?=[A-Z][a-z]|[A-Z]{1,3}\\d\\d))`;
/** "E11", "W-3", "WG0.5" and "CGII00". */
const CODE = `[A-Za-z]{1,3}(?:[ -]?II|ii)?-?\\d{1,5}(?:\\.\\d)?${CODE_END}`;
const DECIMAL = '\\d{1,4}(?:\\.\\d+)+';
/** The plural of a code names a family, as in "the E30's". */
const FAMILY = "[A-Z]{1,3}\\d?0['’]s\\b";
const TOKEN_PATTERN = new RegExp(`${FAMILY}|(${CODE})|${DECIMAL}|${WORD_CHARACTER}+`, 'g');
const CODE_LETTERS = /^[A-Z]{1,4}$/;

function createToken(kind: Token['kind'], text: string, start: number): Token {
  return { kind, text, nameKey: createNameKey(text), start, end: start + text.length };
}

/** Returns one token for the two halves of "YR 02" or "B.01", provided that a brand has that code. */
function joinSplitCode(
  catalog: Catalog,
  text: string,
  first: Token,
  second: Token,
): Token | undefined {
  const code = text.slice(first.start, second.end);
  return CODE_LETTERS.test(first.text) &&
    /^[ .-][\dO]/.test(text.slice(first.end, second.end)) &&
    isCatalogCode(catalog, code)
    ? createToken('code', code, first.start)
    : undefined;
}

function tokenizeLine(catalog: Catalog, text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: tokenText, 1: code, index } of text.matchAll(TOKEN_PATTERN)) {
    const otherKind = /^\d{1,4}$/.test(tokenText) ? 'number' : 'word';
    // Three Letraset codes end in a plus sign. Anywhere else it is a separator.
    const token =
      text[index + tokenText.length] === '+' && isCatalogCode(catalog, `${tokenText}+`)
        ? createToken('code', `${tokenText}+`, index)
        : createToken(code ? 'code' : otherKind, tokenText, index);
    const lastIndex = tokens.length - 1;
    const joinedToken = lastIndex >= 0 && joinSplitCode(catalog, text, tokens[lastIndex], token);
    if (joinedToken) {
      tokens[lastIndex] = joinedToken;
    } else {
      tokens.push(token);
    }
  }
  return tokens;
}

/** Splits the result of normalizePastedText into lines of tokens. */
export function tokenizeRecipe(catalog: Catalog, normalizedText: string): RecipeLine[] {
  const lines: RecipeLine[] = [];
  let offset = 0;
  for (const text of normalizedText.split('\n')) {
    const maskedText = maskNoise(text);
    lines.push({ text, maskedText, offset, tokens: tokenizeLine(catalog, maskedText) });
    offset += text.length + 1;
  }
  return lines;
}

/** Returns the masked text between two ranges. An undefined range stands for that end of `line`. */
export function getTextBetween(
  line: RecipeLine,
  first: TextRange | undefined,
  second: TextRange | undefined,
): string {
  return line.maskedText.slice(first?.end, second?.start);
}
