import {
  createOwnedMarker,
  createOwnedMarkers,
  createTestCollection,
} from '../../../test/support/markers';

test('counts markers and not inks', () => {
  const collection = createTestCollection(
    createOwnedMarkers(['copic-sketch:B24', 'copic-ciao:B24']),
  );

  expect(collection.ownedCount).toBe(2);
});

test('leaves blenders and dried-out markers out of the usable markers', () => {
  const collection = createTestCollection([
    createOwnedMarker('copic-sketch:0'),
    createOwnedMarker('copic-sketch:B24', { inkLevel: 'dry' }),
  ]);

  expect(collection.usableMarkers).toEqual([]);
});

test('represents an ink by its marker with the most ink left', () => {
  const collection = createTestCollection([
    createOwnedMarker('copic-sketch:B24', { inkLevel: 'dry' }),
    createOwnedMarker('copic-ciao:B24', { inkLevel: 'low' }),
  ]);

  expect(collection.usableMarkers.map(({ id }) => id)).toEqual(['copic-ciao:B24']);
});
