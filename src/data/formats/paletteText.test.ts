import fc from 'fast-check';
import { catalog, getMarker } from '../../../test/support/markers';
import {
  createPaletteContext,
  createSavedPalette,
  generatedPaletteArbitrary,
} from '../../../test/support/palettes';
import { convertHexToLab } from '../../domain/color/lab';
import { collapseWhitespace } from '../../domain/common/text';
import { listMarkerIds } from '../../domain/palettes/paletteColors';
import { resolveSharedColors } from '../../domain/palettes/resolveSharedColors';
import { formatPaletteText, parsePaletteText } from './paletteText';

const HEADER = 'PALETTE v1|Harbour|triad';
const COLOR_LINE = 'copic-sketch:B24|#8ACEF3';
const CLEAN_TEXT = `${HEADER}\n${COLOR_LINE}`;

function importMarkerIds(text, context) {
  const { resolvedColors } = resolveSharedColors(parsePaletteText(text).palette.colors, context);
  return resolvedColors.map(({ marker }) => marker.id);
}

test('writes a header and one line per colour', () => {
  const text = formatPaletteText(createSavedPalette(['B24'], { scheme: 'triad' }), catalog);

  expect(text).toBe(`${HEADER}\ncopic-sketch:B24|${getMarker('copic-sketch:B24').hex}`);
});

test('writes the source for a palette without a scheme', () => {
  expect(formatPaletteText(createSavedPalette([]), catalog)).toBe('PALETTE v1|Harbour|photo');
});

test('writes a deleted custom marker with its target colour', () => {
  const colors = [{ markerId: 'custom:id1', targetLab: convertHexToLab('#336699') }];

  expect(formatPaletteText(createSavedPalette([], { colors }), catalog)).toContain(
    'custom:id1|#336699',
  );
});

test('round-trips the markers of any generated palette', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, ({ palette, context }) => {
      expect(importMarkerIds(formatPaletteText(palette, catalog), context)).toEqual(
        listMarkerIds(palette.colors),
      );
    }),
  );
});

test('round-trips every marker of the catalog', () => {
  const context = createPaletteContext([]);
  const markerIds = catalog.markers.map(({ id }) => id);

  const importedIds = markerIds.flatMap(markerId =>
    importMarkerIds(
      formatPaletteText(createSavedPalette([], { colors: [{ markerId }] }), catalog),
      context,
    ),
  );

  expect(importedIds).toEqual(markerIds);
});

test('round-trips any name', () => {
  const unit = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom('|', '\n', ' ', 'triad', 'PALETTE v2|'),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 7 }), name => {
      const text = formatPaletteText(createSavedPalette(['B24'], { name }), catalog);

      expect(parsePaletteText(text).palette.name).toBe(collapseWhitespace(name));
    }),
  );
});

test.each([
  ['chat text before the header', `Look at this!\n[09:41] Ana: ${CLEAN_TEXT}`],
  ['CRLF and blank lines', `\r\n${HEADER}\r\n\r\n${COLOR_LINE}\r\n`],
  ['changed case', 'palette V1|Harbour|TRIAD\nCOPIC-SKETCH:B24|#8acef3'],
  ['spaces around separators', 'PALETTE v1 | Harbour | triad\n copic-sketch : B24 | #8ACEF3 '],
  ['email quoting', `> ${HEADER}\n> ${COLOR_LINE}`],
  ['a bullet and a timestamp', `${HEADER}\n- ${COLOR_LINE} 10:41 PM`],
  ['emphasis and a code fence', `*${HEADER}*\n_${COLOR_LINE}_\n~~~`],
  ['spaces for line breaks', `${HEADER} ${COLOR_LINE}`],
  ['a typographic hyphen', CLEAN_TEXT.replace('-', '\u2011')],
  ['invisible marks', `\uFEFF${HEADER}\n\u200E${COLOR_LINE}`],
])('reads text with %s like clean text', (_, text) => {
  expect(parsePaletteText(text).palette).toEqual({
    name: 'Harbour',
    scheme: 'triad',
    colors: [{ seriesId: 'copic-sketch', code: 'B24', hex: '#8ACEF3' }],
    malformedLineCount: 0,
  });
});

test('counts malformed lines', () => {
  expect(
    parsePaletteText(`${CLEAN_TEXT}\nR29\ncopic-sketch:R29|#12`).palette.malformedLineCount,
  ).toBe(2);
});

test.each([
  ['textTooLong', CLEAN_TEXT.padEnd(100_001)],
  ['missingHeader', COLOR_LINE],
  ['multipleHeaders', `${CLEAN_TEXT}\n${CLEAN_TEXT}`],
  ['newerVersion', CLEAN_TEXT.replace('v1', 'v2')],
  ['nameTooLong', CLEAN_TEXT.replace('Harbour', 'a'.repeat(81))],
  ['noColors', HEADER],
])('reports %s', (status, text) => {
  expect(parsePaletteText(text)).toEqual({ status });
});
