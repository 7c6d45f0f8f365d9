import { createTestMarker } from '../../../test/support/markers';
import { getHueBand, getLightnessBand } from './colorBands';

test.each([
  ['#E02030', 'red'],
  ['#F58220', 'orange'],
  ['#FFE500', 'yellow'],
  ['#B0D235', 'lime'],
  ['#2FA84F', 'green'],
  ['#009688', 'teal'],
  ['#00BCD4', 'cyan'],
  ['#87CEEB', 'sky'],
  ['#1F5FC0', 'blue'],
  ['#12409F', 'blue'],
  ['#6A4FB3', 'violet'],
  ['#9C27B0', 'purple'],
  ['#FF69B4', 'pink'],
  ['#F8A5BC', 'pink'],
  ['#808080', 'grey'],
])('puts %s in the %s band', (hex, expectedBand) => {
  expect(getHueBand(createTestMarker(hex))).toBe(expectedBand);
});

test('puts a white that the catalog does not call grey in the grey band', () => {
  expect(getHueBand(createTestMarker('#FFFFFF', { isGrey: false }))).toBe('grey');
});

test.each([
  [49.9, 'dark'],
  [50, 'mid'],
  [70, 'light'],
  [85, 'pale'],
])('puts L* %d in the %s band', (lightness, expectedBand) => {
  expect(getLightnessBand(lightness)).toBe(expectedBand);
});
