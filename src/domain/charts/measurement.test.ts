import { assessMeasurement } from './measurement';

test.each([
  ['near its reference', '#6FB4E4', '#8ACEF3', 'plausible'],
  ['far from its reference', '#D42A3C', '#8ACEF3', 'largeChange'],
  ['white', '#FFFFFF', '#FFFEFD', 'empty'],
  ['off-white, for a clearly coloured marker', '#FFFBF7', '#F9DCC8', 'empty'],
  ['off-white, for a marker that pale', '#FFFBF7', '#FFFAF4', 'plausible'],
])('rates a colour that is %s', (_, hex, referenceHex, expectedStatus) => {
  expect(assessMeasurement(hex, referenceHex).status).toBe(expectedStatus);
});
