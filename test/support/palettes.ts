import fc from 'fast-check';
import { getScenes } from '../../src/data/content/scenes';
import { hasColor } from '../../src/domain/entities/marker';
import { SCHEMES } from '../../src/domain/entities/palette';
import { createPalette } from '../../src/domain/palettes/createPalette';
import { catalog, createOwnedMarkers, createTestCollection } from './markers';

const COLOR_INKS = catalog.inks.filter(hasColor);
const MARKER_POOLS = [
  COLOR_INKS,
  COLOR_INKS.filter(({ isGrey }) => isGrey),
  COLOR_INKS.filter(({ isGrey, lab }) => !isGrey && lab.l >= 85),
];

/** Twenty markers around the colour wheel. */
export const STARTER_MARKER_IDS =
  'R29 R32 RV25 RV02 YR04 YR21 Y15 Y11 YG03 YG17 G28 BG13 BG09 B24 B29 BV08 V17 E29 E33 100'
    .split(' ')
    .map(code => `copic-sketch:${code}`);

export function createPaletteContext(markerIds) {
  const { usableMarkers } = createTestCollection(createOwnedMarkers(markerIds));
  return { catalog, usableMarkers, scenes: getScenes() };
}

/** Returns a saved palette of Copic Sketch markers. */
export function createSavedPalette(codes, overrides = {}) {
  return {
    id: 'palette1',
    name: 'Harbour',
    source: 'photo',
    seed: 0,
    colors: codes.map(code => ({ markerId: `copic-sketch:${code}` })),
    createdAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function generatePalette(input, context) {
  return createPalette(input, { id: 'palette1', createdAt: '2027-01-01T00:00:00.000Z' }, context);
}

/** Collections of 3 to 400 inks (mixed, greys only or pastels only), each owned in every series that sells it. */
export const paletteContextArbitrary = fc
  .tuple(fc.constantFrom(...MARKER_POOLS), fc.constantFrom(3, 6, 20, 72, 400))
  .chain(([pool, maxLength]) =>
    fc.shuffledSubarray(pool, { minLength: Math.max(3, maxLength / 2), maxLength }),
  )
  .map(inks =>
    createPaletteContext(
      inks.flatMap(({ inkId }) => catalog.markersByInkId.get(inkId).map(({ id }) => id)),
    ),
  );

/** A scheme or scene palette with the context that it was generated in. */
export const generatedPaletteArbitrary = paletteContextArbitrary.chain(context =>
  fc
    .oneof(
      fc.record({
        kind: fc.constant('scheme'),
        scheme: fc.constantFrom(...SCHEMES),
        baseMarkerId: fc.constantFrom(...context.usableMarkers.map(({ id }) => id)),
      }),
      fc.record({
        kind: fc.constant('scene'),
        sceneId: fc.constantFrom(...context.scenes.map(({ id }) => id)),
      }),
    )
    .map(input => ({ context, palette: generatePalette(input, context) })),
);
