import fc from 'fast-check';
import { catalog } from '../../../test/support/markers';
import {
  createPaletteContext,
  createSavedPalette,
  generatedPaletteArbitrary,
  generatePalette,
  paletteContextArbitrary,
  STARTER_MARKER_IDS,
} from '../../../test/support/palettes';
import { toggleColorLock } from './editPalette';
import { listMarkerIds, listMarkers } from './paletteColors';
import { findRegenerationBlocker, regeneratePalette } from './regeneratePalette';

/** Returns `palette` and the results of regenerating it `count` times in a row. */
function regenerateRepeatedly(palette, context, count = 4) {
  const results = [{ palette, history: [] }];
  for (let index = 0; index < count; index++) {
    results.push(regeneratePalette(results[index].palette, results[index].history, context));
  }
  return results.map(result => result.palette);
}

function getCombinationKey({ colors }) {
  return listMarkerIds(colors).sort().join();
}

test('changes a colour whenever no blocker is reported', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, ({ palette, context }) => {
      fc.pre(findRegenerationBlocker(palette, context) === undefined);

      const keys = regenerateRepeatedly(palette, context).map(getCombinationKey);

      expect(keys.filter((key, index) => key === keys[index - 1])).toEqual([]);
    }),
  );
});

test('reports no blocker while a scene palette leaves a marker unused', () => {
  fc.assert(
    fc.property(paletteContextArbitrary, context => {
      const palette = generatePalette({ kind: 'scene', sceneId: 'autumnPath' }, context);
      fc.pre(context.usableMarkers.length > palette.colors.length);

      expect(findRegenerationBlocker(palette, context)).toBeUndefined();
    }),
  );
});

test('uses only usable markers', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, ({ palette, context }) => {
      const markers = regenerateRepeatedly(palette, context).flatMap(({ colors }) =>
        listMarkers(catalog, colors),
      );

      expect(markers.filter(marker => !context.usableMarkers.includes(marker))).toEqual([]);
    }),
  );
});

test('keeps one distinct ink per position', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, ({ palette, context }) => {
      for (const { colors } of regenerateRepeatedly(palette, context)) {
        expect(new Set(listMarkers(catalog, colors).map(({ inkId }) => inkId)).size).toBe(
          palette.colors.length,
        );
      }
    }),
  );
});

test('keeps a locked colour in its position', () => {
  fc.assert(
    fc.property(generatedPaletteArbitrary, fc.nat(), ({ palette, context }, offset) => {
      const lockedIndex = offset % palette.colors.length;

      for (const { colors } of regenerateRepeatedly(
        toggleColorLock(palette, lockedIndex),
        context,
      )) {
        expect(colors[lockedIndex].markerId).toBe(palette.colors[lockedIndex].markerId);
      }
    }),
  );
});

describe('with a triad from 20 markers', () => {
  const context = createPaletteContext(STARTER_MARKER_IDS);
  const triad = generatePalette(
    { kind: 'scheme', scheme: 'triad', baseMarkerId: 'copic-sketch:R29' },
    context,
  );

  test('keeps the base marker', () => {
    for (const { colors } of regenerateRepeatedly(triad, context, 20)) {
      expect(listMarkerIds(colors)).toContain('copic-sketch:R29');
    }
  });

  test('repeats no combination', () => {
    expect(new Set(regenerateRepeatedly(triad, context, 20).map(getCombinationKey)).size).toBe(21);
  });
});

test('starts over when every combination has been shown', () => {
  const context = createPaletteContext(['R29', 'Y15', 'B29'].map(code => `copic-sketch:${code}`));

  const keys = regenerateRepeatedly(createSavedPalette(['R29', 'Y15']), context, 3).map(
    getCombinationKey,
  );

  expect(keys.slice(0, 2)).toContain(keys[3]);
});

test('reports a palette whose colours are all locked', () => {
  const palette = toggleColorLock(createSavedPalette(['R29']), 0);

  expect(findRegenerationBlocker(palette, createPaletteContext(STARTER_MARKER_IDS))).toBe(
    'allLocked',
  );
});
