import { convertHexToLab } from './lab';
import { areColorsDistinguishable, simulateVision, VISION_DEFICIENCIES } from './vision';

test.each(VISION_DEFICIENCIES)('leaves a grey unchanged under %s', deficiency => {
  expect(simulateVision('#808080', deficiency)).toBe('#808080');
});

// Each expected value is the first column of its matrix, clamped and gamma-encoded.
test.each([
  ['protanopia', '#6D5F00'],
  ['deuteranopia', '#A39000'],
  ['tritanopia', '#FF000F'],
  ['achromatopsia', '#7F7F7F'],
])('simulates %s for pure red in linear RGB', (deficiency, expectedHex) => {
  expect(simulateVision('#FF0000', deficiency)).toBe(expectedHex);
});

test('keeps only L* in the grey view', () => {
  expect(convertHexToLab(simulateVision('#3A7BD5', 'grey'))).toEqual({
    l: expect.closeTo(convertHexToLab('#3A7BD5').l, 0),
    a: 0,
    b: 0,
  });
});

test('cannot distinguish a red from an equally light green in the grey view', () => {
  expect(areColorsDistinguishable('#FF0000', '#009400', 'grey')).toBe(false);
});
