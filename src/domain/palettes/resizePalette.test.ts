import fc from 'fast-check';
import { catalog, getMarker } from '../../../test/support/markers';
import {
  createPaletteContext,
  generatedPaletteArbitrary,
  generatePalette,
} from '../../../test/support/palettes';
import { toggleColorLock } from './editPalette';
import { listMarkerIds } from './paletteColors';
import { listColorCounts, resizePalette } from './resizePalette';

const context = createPaletteContext(catalog.seriesById.get('copic-sketch').markerIds);
const triad = generatePalette(
  { kind: 'scheme', scheme: 'triad', baseMarkerId: 'copic-sketch:R35' },
  context,
);

test('keeps the existing colours when it grows', () => {
  expect(resizePalette(triad, 8, context).colors.slice(0, 5)).toEqual(triad.colors);
});

test('drops lightness steps before the hues of the scheme', () => {
  const baseLightness = getMarker('copic-sketch:R35').lab.l;

  const { colors } = resizePalette(triad, 3, context);

  expect(colors.map(({ targetLab }) => targetLab.l)).toEqual([
    baseLightness,
    baseLightness,
    baseLightness,
  ]);
});

test('keeps a locked colour when it shrinks', () => {
  const { colors } = resizePalette(toggleColorLock(triad, 0), 2, context);

  expect(listMarkerIds(colors)).toEqual([triad.colors[0].markerId, 'copic-sketch:R35']);
});

test('reaches every listed colour count', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, generated => {
      const colorCounts = listColorCounts(generated.palette, generated.context);

      const reachedCounts = colorCounts.map(
        count => resizePalette(generated.palette, count, generated.context).colors.length,
      );

      expect(reachedCounts).toEqual(colorCounts);
    }),
  );
});
