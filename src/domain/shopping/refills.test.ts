import {
  createOwnedMarker,
  createTestCollection,
  indexOwnedMarkers,
} from '../../../test/support/markers';
import { listRefills } from './refills';

function listRefillIds(inkLevelsByMarkerId) {
  const ownedMarkers = Object.entries(inkLevelsByMarkerId).map(([markerId, inkLevel]) =>
    createOwnedMarker(markerId, { inkLevel }),
  );
  const refills = listRefills(createTestCollection(ownedMarkers), indexOwnedMarkers(ownedMarkers));
  return refills.map(({ marker }) => marker.id);
}

test('lists dried-out markers before those that are running out', () => {
  expect(listRefillIds({ 'copic-sketch:B24': 'low', 'copic-sketch:V12': 'dry' })).toEqual([
    'copic-sketch:V12',
    'copic-sketch:B24',
  ]);
});

test('lists a dried-out marker although its ink is full in another series', () => {
  expect(listRefillIds({ 'copic-sketch:B24': 'full', 'copic-ciao:B24': 'dry' })).toEqual([
    'copic-ciao:B24',
  ]);
});

test('lists a marker that the catalog lacks', () => {
  expect(listRefillIds({ 'future-series:X1': 'low' })).toEqual(['future-series:X1']);
});
