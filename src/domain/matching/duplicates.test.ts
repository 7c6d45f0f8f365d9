import { getMarker } from '../../../test/support/markers';
import { findSimilarMarkers, isDuplicate } from './duplicates';

const marker = getMarker('copic-sketch:E000');
const copicBlender = getMarker('copic-sketch:0');
const ohuhuBlender = getMarker('ohuhu-honolulu:0');

test('counts a deltaE of exactly 3 as a duplicate', () => {
  expect(isDuplicate({ marker, deltaE: 3 })).toBe(true);
});

test('does not count a deltaE above 3 as a duplicate', () => {
  expect(isDuplicate({ marker, deltaE: 3.01 })).toBe(false);
});

test('compares a blender with blenders only', () => {
  expect(findSimilarMarkers(copicBlender, [marker, ohuhuBlender], 2)).toEqual([
    { marker: ohuhuBlender },
  ]);
});

test('does not compare a colour with a blender', () => {
  expect(findSimilarMarkers(marker, [copicBlender], 1)).toEqual([]);
});
