import fc from 'fast-check';
import { hexArbitrary } from '../../../test/support/arbitraries';
import { convertHexToLab, convertLabToHex } from './lab';
import { calculateHueDistance, convertLabToLch, convertLchToLab } from './lch';

test('converts sRGB red to its D65 coordinates', () => {
  expect(convertHexToLab('#FF0000')).toEqual({
    l: expect.closeTo(53.24),
    a: expect.closeTo(80.09),
    b: expect.closeTo(67.2),
  });
});

test('gives a neutral grey no chroma', () => {
  expect(convertLabToLch(convertHexToLab('#808080')).c).toBe(0);
});

test('round-trips any hex value through Lab and LCh', () => {
  fc.assert(
    fc.property(hexArbitrary, hex => {
      expect(convertLabToHex(convertLchToLab(convertLabToLch(convertHexToLab(hex))))).toBe(hex);
    }),
  );
});

test('measures hue distance across 0 degrees', () => {
  expect(calculateHueDistance(350, 10)).toBe(20);
});
