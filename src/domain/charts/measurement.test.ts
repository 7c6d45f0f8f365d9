import { assessMeasurement, isEmptyBox } from './measurement';

const OFF_WHITE = '#FFFBF7';
const PEACH = '#F9DCC8';

test.each([
  ['near its reference', '#6FB4E4', '#8ACEF3', 'plausible'],
  ['far from its reference', '#D42A3C', '#8ACEF3', 'largeChange'],
  ['white', '#FFFFFF', '#FFFEFD', 'empty'],
  ['off-white', OFF_WHITE, PEACH, 'plausible'],
])('rates a colour that is %s', (_, hex, referenceHex, expectedStatus) => {
  expect(assessMeasurement(hex, referenceHex).status).toBe(expectedStatus);
});

test('counts an off-white box of a clearly coloured marker as empty', () => {
  expect(isEmptyBox(assessMeasurement(OFF_WHITE, PEACH))).toBe(true);
});

test('counts an off-white box of an equally pale marker as coloured', () => {
  expect(isEmptyBox(assessMeasurement(OFF_WHITE, '#FFFAF4'))).toBe(false);
});
