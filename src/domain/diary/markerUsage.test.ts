import { createDiaryEntry } from '../../../test/support/diary';
import {
  catalog,
  createOwnedMarkers,
  createTestCollection,
  getMarker,
  HONOLULU_120,
} from '../../../test/support/markers';
import { calculateMarkerUsage, MOST_USED_COUNT } from './markerUsage';

const SKETCH_B24 = 'copic-sketch:B24';
const CIAO_B24 = 'copic-ciao:B24';
const SKETCH_R29 = 'copic-sketch:R29';

function calculateUsage(markerIdsByEntry, ownedMarkerIds = []) {
  return calculateMarkerUsage(
    markerIdsByEntry.map(markerIds => createDiaryEntry({ markerIds })),
    catalog,
    createTestCollection(createOwnedMarkers(ownedMarkerIds)),
  );
}

test('ranks markers by artworkCount', () => {
  expect(calculateUsage([[SKETCH_B24, SKETCH_R29], [SKETCH_R29]]).mostUsed).toEqual([
    { marker: getMarker(SKETCH_R29), artworkCount: 2 },
    { marker: getMarker(SKETCH_B24), artworkCount: 1 },
  ]);
});

test('counts an ink from two series once per entry', () => {
  expect(calculateUsage([[SKETCH_B24, CIAO_B24]]).mostUsed).toMatchObject([{ artworkCount: 1 }]);
});

test('represents an ink by the owned marker', () => {
  expect(calculateUsage([[SKETCH_B24]], [CIAO_B24]).mostUsed[0].marker.id).toBe(CIAO_B24);
});

test('limits the ranking to MOST_USED_COUNT', () => {
  expect(calculateUsage([HONOLULU_120.markerIds]).mostUsed).toHaveLength(MOST_USED_COUNT);
});

test('skips unknown marker ids', () => {
  expect(calculateUsage([['removed:X1']]).mostUsed).toEqual([]);
});

test('lists the owned inks that no entry uses in any series', () => {
  expect(calculateUsage([[SKETCH_B24]], [CIAO_B24, SKETCH_R29]).neverUsed).toEqual([
    getMarker(SKETCH_R29),
  ]);
});
