import { createTestMarker } from '../../../test/support/markers';
import { calculateDeltaE } from '../color/deltaE';
import { convertHexToLab, convertLabToHex } from '../color/lab';
import { convertLabToLch } from '../color/lch';
import { createSchemeTargets } from './schemeTargets';

const BASE = createTestMarker('#B0707A');

test.each([
  ['complementary', [0, 180]],
  ['analogous', [330, 0, 30]],
  ['triad', [0, 120, 240]],
  ['split', [0, 150, 210]],
  ['tetrad', [0, 90, 180, 270]],
])('rotates the hue for a %s scheme', (scheme, expectedOffsets) => {
  const offsets = createSchemeTargets(BASE, scheme, expectedOffsets.length).map(
    lab => Math.round(convertLabToLch(lab).h - BASE.lch.h + 360) % 360,
  );

  expect(offsets).toEqual(expectedOffsets);
});

function listLightnessOffsets(base, scheme, colorCount) {
  return createSchemeTargets(base, scheme, colorCount).map(({ l }) => Math.round(l - base.lab.l));
}

test('adds a lighter and a darker step beyond the hues of the scheme', () => {
  expect(listLightnessOffsets(BASE, 'complementary', 4)).toEqual([15, 0, 0, -15]);
});

test('varies L* in steps of 15 for a monochrome scheme', () => {
  expect(listLightnessOffsets(BASE, 'monochrome', 5)).toEqual([30, 15, 0, -15, -30]);
});

test('shifts the steps downwards for a pale base', () => {
  expect(listLightnessOffsets(createTestMarker('#FBE3E8'), 'monochrome', 3)).toEqual([0, -15, -30]);
});

test('gives a grey base lightness steps for any scheme', () => {
  expect(listLightnessOffsets(createTestMarker('#808080'), 'triad', 3)).toEqual([15, 0, -15]);
});

test('keeps the rotated hues of a saturated base within sRGB', () => {
  const [, complement] = createSchemeTargets(createTestMarker('#FF0000'), 'complementary', 2);

  expect(calculateDeltaE(complement, convertHexToLab(convertLabToHex(complement)))).toBeLessThan(1);
});
