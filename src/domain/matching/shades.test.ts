import { createTestMarker, getMarker } from '../../../test/support/markers';
import { findShade } from './shades';

const red = createTestMarker('#E05050');
const slightlyDarkerRed = createTestMarker('#DA4B4B');
const darkRed = createTestMarker('#A02828');

test('prefers a step of at least 5 L* to a nearer marker', () => {
  expect(findShade(red, [slightlyDarkerRed, darkRed], 'darker')).toBe(darkRed);
});

test('accepts a smaller step when there is no other', () => {
  expect(findShade(red, [slightlyDarkerRed], 'darker')).toBe(slightlyDarkerRed);
});

test('ignores markers in the opposite direction', () => {
  expect(findShade(red, [darkRed], 'lighter')).toBeUndefined();
});

test('ignores markers of another hue', () => {
  expect(findShade(red, [createTestMarker('#206020')], 'darker')).toBeUndefined();
});

test('never pairs a colour with a grey', () => {
  expect(findShade(red, [createTestMarker('#4A4444')], 'darker')).toBeUndefined();
});

test('pairs a grey with its own code prefix first', () => {
  const candidates = [getMarker('copic-sketch:N-5'), getMarker('copic-sketch:W-8')];

  expect(findShade(getMarker('copic-sketch:W-3'), candidates, 'darker').code).toBe('W-8');
});
