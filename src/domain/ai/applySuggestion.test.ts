import fc from 'fast-check';
import { hexArbitrary } from '../../../test/support/arbitraries';
import { getMarker } from '../../../test/support/markers';
import {
  createPaletteContext,
  createSavedPalette,
  generatedPaletteArbitrary,
  STARTER_MARKER_IDS,
} from '../../../test/support/palettes';
import { applyScene } from '../palettes/createPalette';
import { listMarkers } from '../palettes/paletteColors';
import { applySuggestion } from './applySuggestion';

const STARTER_CONTEXT = createPaletteContext(STARTER_MARKER_IDS);
const HEXES = ['G28', 'Y15', 'V17', 'E29'].map(code => getMarker(`copic-sketch:${code}`).hex);

const suggestionArbitrary = fc
  .tuple(generatedPaletteArbitrary, fc.array(hexArbitrary, { minLength: 3, maxLength: 12 }))
  .map(([{ palette, context }, hexes]) => ({
    usableMarkers: context.usableMarkers,
    markers: listMarkers(context.catalog, applySuggestion(palette, hexes, context).colors),
  }));

function listSuggestedCodes(palette) {
  const { colors } = applySuggestion(palette, HEXES, STARTER_CONTEXT);
  return colors.map(({ markerId }) => getMarker(markerId).code);
}

test('takes as many leading colours as the palette has', () => {
  expect(listSuggestedCodes(createSavedPalette(['R29', 'B24']))).toEqual(['G28', 'Y15']);
});

test('completes a short suggestion with the colours of the palette', () => {
  const palette = createSavedPalette(['R29', 'R32', 'B24', 'B29', 'YR04']);

  expect(listSuggestedCodes(palette)).toEqual(['G28', 'Y15', 'V17', 'E29', 'YR04']);
});

test('keeps a locked colour at its index, in place of the nearest suggestion', () => {
  const palette = createSavedPalette(['R29', 'B24', 'YG17']);
  palette.colors[2].isLocked = true;

  expect(listSuggestedCodes(palette)).toEqual(['Y15', 'V17', 'YG17']);
});

test('replaces the source of a photo palette', () => {
  const palette = createSavedPalette(['R29'], { photoLabSets: [[{ l: 50, a: 60, b: 30 }]] });

  expect(applySuggestion(palette, HEXES, STARTER_CONTEXT)).toMatchObject({
    source: 'ai',
    photoLabSets: undefined,
  });
});

test('stops being the source once a scene rebuilds the palette', () => {
  const palette = applySuggestion(createSavedPalette(['R29']), HEXES, STARTER_CONTEXT);

  expect(applyScene(palette, STARTER_CONTEXT.scenes[0].id, STARTER_CONTEXT).source).toBe('scene');
});

test('uses only usable markers for any suggestion', () => {
  fc.assert(
    fc.property(suggestionArbitrary, ({ usableMarkers, markers }) => {
      expect(markers.filter(marker => !usableMarkers.includes(marker))).toEqual([]);
    }),
  );
});

test('repeats no ink for any suggestion', () => {
  fc.assert(
    fc.property(suggestionArbitrary, ({ markers }) => {
      expect(new Set(markers.map(({ inkId }) => inkId)).size).toBe(markers.length);
    }),
  );
});
