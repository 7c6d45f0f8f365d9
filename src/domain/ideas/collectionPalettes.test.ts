import { createTestMarker, getMarker, HONOLULU_120 } from '../../../test/support/markers';
import { hasColor } from '../entities/marker';
import { suggestPalettes } from './collectionPalettes';

const LOCAL_DATE = '2027-01-08';
const MARKERS = HONOLULU_120.markerIds.map(getMarker).filter(hasColor);

test('suggests one palette per owned colour family', () => {
  const families = suggestPalettes(MARKERS, LOCAL_DATE).map(({ base }) => base.family);

  expect(families.sort()).toEqual([...new Set(MARKERS.map(({ family }) => family))].sort());
});

test('suggests other palettes on the next day', () => {
  expect(suggestPalettes(MARKERS, '2027-01-09')).not.toEqual(suggestPalettes(MARKERS, LOCAL_DATE));
});

test('suggests a monochrome palette for greys', () => {
  const greys = ['#DDDDDD', '#888888', '#333333'].map(hex => createTestMarker(hex));

  expect(suggestPalettes(greys, LOCAL_DATE)).toMatchObject([{ scheme: 'monochrome' }]);
});

test('suggests nothing for fewer than 3 markers', () => {
  expect(suggestPalettes(MARKERS.slice(0, 2), LOCAL_DATE)).toEqual([]);
});
