import { convertLabToHex } from '../../domain/color/lab';
import { collapseWhitespace, normalizePastedText } from '../../domain/common/text';
import type { Catalog } from '../../domain/entities/catalog';
import { MAX_PASTED_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../domain/entities/limits';
import { type Palette, type Scheme, SCHEMES } from '../../domain/entities/palette';
import type { SharedColor } from '../../domain/palettes/resolveSharedColors';

export interface SharedPalette {
  name: string;
  scheme?: Scheme;
  colors: SharedColor[];
  malformedLineCount: number;
}

export type PaletteTextError =
  'textTooLong' | 'missingHeader' | 'multipleHeaders' | 'newerVersion' | 'nameTooLong' | 'noColors';

export type PaletteTextResult =
  { status: 'parsed'; palette: SharedPalette } | { status: PaletteTextError };

const FORMAT_VERSION = 1;
/** Not anchored, because chat apps put the sender before the first line. */
const HEADER_PATTERN = /PALETTE\s+v(\d+)\s*\|(.*)/i;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]/;
/** Not anchored either, so that bullets, quoting and timestamps around a colour are ignored. */
const COLOR_PATTERN =
  /(?<![a-z\d])([a-z][\w-]{0,59}) ?: ?([^|:]{1,60}?) ?\| ?#? ?([\da-f]{6})(?![a-z\d])/gi;
const LETTER_OR_DIGIT_PATTERN = /[\p{L}\d]/u;

/** A marker that the catalog lacks is written with its target colour, or left out when it has none. */
export function formatPaletteText(
  { name, scheme, source, colors }: Palette,
  catalog: Catalog,
): string {
  const colorLines = colors.flatMap(({ markerId, targetLab }) => {
    const hex = catalog.markersById.get(markerId)?.hex ?? (targetLab && convertLabToHex(targetLab));
    return hex ? [`${markerId}|${hex}`] : [];
  });
  const header = `PALETTE v${FORMAT_VERSION}|${collapseWhitespace(name)}|${scheme ?? source}`;
  return [header, ...colorLines].join('\n');
}

/** The name can contain `|`, so only the last field is the scheme or source. */
function parseHeaderFields(fieldText: string): Pick<SharedPalette, 'name' | 'scheme'> {
  const fields = fieldText.split('|');
  const lastField = fields.length > 1 ? fields.pop()?.toLowerCase() : undefined;
  return {
    name: collapseWhitespace(fields.join('|')),
    scheme: SCHEMES.find(scheme => lastField?.includes(scheme)),
  };
}

function parseColors(line: string): SharedColor[] {
  const matches = collapseWhitespace(normalizePastedText(line)).matchAll(COLOR_PATTERN);
  return Array.from(matches, ([, seriesId, code, digits]) => ({
    seriesId: seriesId.toLowerCase(),
    code,
    hex: `#${digits.toUpperCase()}`,
  }));
}

/** A single-line field, such as a comment box, replaces the line breaks with spaces. */
function splitLines(text: string): string[] {
  const hasLineBreaks = LINE_BREAK_PATTERN.test(text.trim());
  return (hasLineBreaks ? text : text.replace(COLOR_PATTERN, '\n$&')).split(LINE_BREAK_PATTERN);
}

/** Text before the header and blank lines are ignored. Other lines that are not colours are counted. */
export function parsePaletteText(text: string): PaletteTextResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    return { status: 'textTooLong' };
  }
  const lines = splitLines(text);
  const headers = lines.flatMap((line, lineIndex) => {
    const match = HEADER_PATTERN.exec(line);
    return match ? [{ lineIndex, version: Number(match[1]), fieldText: match[2] }] : [];
  });
  if (headers.length !== 1) {
    return { status: headers.length === 0 ? 'missingHeader' : 'multipleHeaders' };
  }
  const [{ lineIndex, version, fieldText }] = headers;
  if (version > FORMAT_VERSION) {
    return { status: 'newerVersion' };
  }
  const { name, scheme } = parseHeaderFields(fieldText);
  if (name.length > MAX_TITLE_LENGTH) {
    return { status: 'nameTooLong' };
  }
  const colorsByLine = lines
    .slice(lineIndex + 1)
    .filter(line => LETTER_OR_DIGIT_PATTERN.test(line))
    .map(parseColors);
  const colors = colorsByLine.flat();
  if (colors.length === 0) {
    return { status: 'noColors' };
  }
  return {
    status: 'parsed',
    palette: {
      name,
      scheme,
      colors,
      malformedLineCount: colorsByLine.filter(lineColors => lineColors.length === 0).length,
    },
  };
}
