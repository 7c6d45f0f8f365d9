import { getMarker } from '../../../test/support/markers';
import { createPaletteContext, STARTER_MARKER_IDS } from '../../../test/support/palettes';
import { resolveSharedColors } from './resolveSharedColors';

const context = createPaletteContext(STARTER_MARKER_IDS);
const UNKNOWN_RED = { seriesId: 'other-brand', code: 'X1', hex: getMarker('copic-sketch:R29').hex };

function createSharedColor(code: string, seriesId = 'copic-sketch') {
  return { seriesId, code, hex: '#000000' };
}

function resolveMarkerIds(sharedColors) {
  return resolveSharedColors(sharedColors, context).resolvedColors.map(({ marker }) => marker.id);
}

test('keeps a known code that is not owned', () => {
  expect(resolveMarkerIds([createSharedColor('b39')])).toEqual(['copic-sketch:B39']);
});

test('replaces an unknown code with the nearest usable marker by hex', () => {
  expect(resolveMarkerIds([UNKNOWN_RED])).toEqual(['copic-sketch:R29']);
});

test('replaces the custom marker of another user by hex', () => {
  expect(resolveMarkerIds([{ ...UNKNOWN_RED, seriesId: 'custom' }])).toEqual(['copic-sketch:R29']);
});

test('does not fall back to a marker that a later line names', () => {
  expect(
    resolveMarkerIds([UNKNOWN_RED, createSharedColor('R29')]).indexOf('copic-sketch:R29'),
  ).toBe(1);
});

test('counts a repeated ink', () => {
  const sharedColors = [createSharedColor('B24'), createSharedColor('B24', 'copic-ciao')];

  expect(resolveSharedColors(sharedColors, context).skippedCounts.duplicate).toBe(1);
});

test('counts the colours past 12', () => {
  const sharedColors = context.usableMarkers.map(({ code }) => createSharedColor(code));

  expect(resolveSharedColors(sharedColors, context).skippedCounts.overLimit).toBe(8);
});

test('counts an unknown code when no marker is usable', () => {
  expect(resolveSharedColors([UNKNOWN_RED], createPaletteContext([])).skippedCounts.unmatched).toBe(
    1,
  );
});
