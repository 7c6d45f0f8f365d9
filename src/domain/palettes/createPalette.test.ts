import fc from 'fast-check';
import { catalog, getMarker } from '../../../test/support/markers';
import {
  createPaletteContext,
  createSavedPalette,
  generatedPaletteArbitrary,
  generatePalette,
  paletteContextArbitrary,
  STARTER_MARKER_IDS,
} from '../../../test/support/palettes';
import { sortMarkers } from '../catalog/sortMarkers';
import { SCHEMES } from '../entities/palette';
import { applyScheme } from './createPalette';
import { toggleColorLock } from './editPalette';
import { listMarkerIds, listMarkers } from './paletteColors';

test('uses only usable markers', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, ({ palette, context }) => {
      expect(
        listMarkers(catalog, palette.colors).filter(
          marker => !context.usableMarkers.includes(marker),
        ),
      ).toEqual([]);
    }),
  );
});

test('uses no ink twice', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, ({ palette }) => {
      const inkIds = listMarkers(catalog, palette.colors).map(({ inkId }) => inkId);

      expect(new Set(inkIds).size).toBe(inkIds.length);
    }),
  );
});

test('keeps the base marker in a scheme', () => {
  fc.assert(
    fc.property(paletteContextArbitrary, fc.constantFrom(...SCHEMES), (context, scheme) => {
      const baseMarkerId = context.usableMarkers[0].id;

      const { colors } = generatePalette({ kind: 'scheme', baseMarkerId, scheme }, context);

      expect(listMarkerIds(colors)).toContain(baseMarkerId);
    }),
  );
});

test('keeps monochrome colours at least 5 L* apart', () => {
  fc.assert(
    fc.property(paletteContextArbitrary, context => {
      const baseMarkerId = context.usableMarkers[0].id;
      const { colors } = generatePalette(
        { kind: 'scheme', baseMarkerId, scheme: 'monochrome' },
        context,
      );

      const markers = sortMarkers(listMarkers(catalog, colors), 'lightness');
      const gaps = markers.slice(1).map(({ lab }, index) => markers[index].lab.l - lab.l);

      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(5);
    }),
  );
});

test('returns fewer monochrome colours instead of other hues', () => {
  const blueIds = ['copic-sketch:B26', 'copic-sketch:B29'];
  const context = createPaletteContext([...blueIds, 'copic-sketch:R29', 'copic-sketch:Y15']);

  const { colors } = generatePalette(
    { kind: 'scheme', baseMarkerId: blueIds[0], scheme: 'monochrome' },
    context,
  );

  expect(listMarkerIds(colors)).toEqual(blueIds);
});

test('adds no lightness step that only a marker of another hue could fill', () => {
  const pairIds = ['copic-sketch:YR04', 'copic-sketch:B24'];
  const context = createPaletteContext([...pairIds, 'copic-sketch:G28', 'copic-sketch:RV25']);

  const { colors } = generatePalette(
    { kind: 'scheme', baseMarkerId: pairIds[0], scheme: 'complementary' },
    context,
  );

  expect(listMarkerIds(colors)).toEqual(pairIds);
});

test('keeps one marker per ink from a list of markers', () => {
  const markerIds = ['copic-sketch:B24', 'copic-ciao:B24', 'copic-sketch:R29'];

  const { colors } = generatePalette(
    { kind: 'markers', source: 'photo', markerIds },
    createPaletteContext([]),
  );

  expect(listMarkerIds(colors)).toEqual(['copic-sketch:B24', 'copic-sketch:R29']);
});

test('keeps a locked colour when the scheme changes', () => {
  const context = createPaletteContext(STARTER_MARKER_IDS);
  const palette = toggleColorLock(createSavedPalette(['Y15', 'R29']), 0);

  const { colors } = applyScheme(palette, getMarker('copic-sketch:B29'), 'analogous', context);

  expect(listMarkerIds(colors)).toContain('copic-sketch:Y15');
});
