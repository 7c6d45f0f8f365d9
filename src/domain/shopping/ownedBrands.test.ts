import {
  catalog,
  createOwnedMarkers,
  createTestCollection,
  getMarker,
} from '../../../test/support/markers';
import { listBrandsByOwnedCount, preferOwnedSeries } from './ownedBrands';

const collection = createTestCollection(
  createOwnedMarkers(['copic-ciao:B24', 'copic-ciao:R29', 'copic-classic:V12', 'shinhan-twin:R1']),
);

test('lists brands by descending owned count', () => {
  const [first, second] = listBrandsByOwnedCount(catalog, collection);

  expect([first.id, second.id]).toEqual(['copic', 'shinhan']);
});

test('offers an unowned ink in the series that the user owns most of', () => {
  const marker = preferOwnedSeries(catalog, collection, getMarker('copic-sketch:RV29'));

  expect(marker.id).toBe('copic-ciao:RV29');
});

test("returns the user's own marker for an owned ink", () => {
  const marker = preferOwnedSeries(catalog, collection, getMarker('copic-sketch:V12'));

  expect(marker.id).toBe('copic-classic:V12');
});
