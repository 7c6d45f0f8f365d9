import {
  catalog,
  createOwnedMarkers,
  createTestCollection,
  getMarker,
} from '../../../test/support/markers';
import { findWishlistItemId, listOwnedWishlistItemIds, listWishlistMarkers } from './wishlist';

const collection = createTestCollection(createOwnedMarkers(['copic-ciao:B24']));

function createWishlist(...markerIds) {
  const addedAt = '2027-01-01T00:00:00.000Z';
  return new Map(markerIds.map(markerId => [markerId, { markerId, addedAt }]));
}

test('finds the item of an ink that was added in another series', () => {
  const wishlist = createWishlist('copic-ciao:V12');

  expect(findWishlistItemId(catalog, wishlist, getMarker('copic-sketch:V12'))).toBe(
    'copic-ciao:V12',
  );
});

test('leaves out an ink that is owned in another series', () => {
  const wishlist = createWishlist('copic-sketch:B24', 'copic-sketch:V12');

  expect(listWishlistMarkers(catalog, collection, wishlist)).toEqual([
    getMarker('copic-sketch:V12'),
  ]);
});

test('marks only the items of owned inks for deletion', () => {
  const wishlist = createWishlist('copic-sketch:B24', 'copic-sketch:V12', 'future-series:X1');

  expect(listOwnedWishlistItemIds(catalog, collection, wishlist)).toEqual(['copic-sketch:B24']);
});
