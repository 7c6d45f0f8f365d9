import { convertLabToHex } from '../../domain/color/lab';
import type { Catalog } from '../../domain/entities/catalog';
import { MAX_PASTED_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../domain/entities/limits';
import { type Palette, type Scheme, SCHEMES } from '../../domain/entities/palette';
import { normalizePaletteName } from '../../domain/palettes/paletteName';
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
/** White space, zero-width and direction marks, and the quote prefix of an email reply. */
const IGNORED_CHARACTER_PATTERN = /[\s\u200B-\u200F\u202A-\u202E>]/g;
const COLOR_LINE_PATTERN = /^([\w-]+):([^|]+)\|(#[0-9A-F]{6})$/i;

/** A marker that the catalog lacks is written with its target colour, or left out when it has none. */
export function formatPaletteText(
  { name, scheme, source, colors }: Palette,
  catalog: Catalog,
): string {
  const colorLines = colors.flatMap(({ markerId, targetLab }) => {
    const hex = catalog.markersById.get(markerId)?.hex ?? (targetLab && convertLabToHex(targetLab));
    return hex ? [`${markerId}|${hex}`] : [];
  });
  const header = `PALETTE v${FORMAT_VERSION}|${normalizePaletteName(name)}|${scheme ?? source}`;
  return [header, ...colorLines].join('\n');
}

/** The name can contain `|`, so only the last field is the scheme or source. */
function parseHeaderFields(fieldText: string): Pick<SharedPalette, 'name' | 'scheme'> {
  const fields = fieldText.split('|');
  const lastField = fields.length > 1 ? fields.pop()?.trim().toLowerCase() : undefined;
  return {
    name: normalizePaletteName(fields.join('|')),
    scheme: SCHEMES.find(scheme => scheme === lastField),
  };
}

function parseColorLine(line: string): SharedColor | undefined {
  const match = COLOR_LINE_PATTERN.exec(line);
  return match
    ? { seriesId: match[1].toLowerCase(), code: match[2], hex: match[3].toUpperCase() }
    : undefined;
}

/** Text before the header and blank lines are ignored. Other lines that are not colours are counted. */
export function parsePaletteText(text: string): PaletteTextResult {
  if (text.length > MAX_PASTED_TEXT_LENGTH) {
    return { status: 'textTooLong' };
  }
  const lines = text.split(LINE_BREAK_PATTERN);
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
  const bodyLines = lines
    .slice(lineIndex + 1)
    .map(line => line.replace(IGNORED_CHARACTER_PATTERN, ''))
    .filter(line => line !== '');
  const colors = bodyLines.map(parseColorLine).filter(color => color !== undefined);
  if (colors.length === 0) {
    return { status: 'noColors' };
  }
  return {
    status: 'parsed',
    palette: { name, scheme, colors, malformedLineCount: bodyLines.length - colors.length },
  };
}
