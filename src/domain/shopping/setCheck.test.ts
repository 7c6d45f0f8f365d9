import {
  catalog,
  createOwnedMarkers,
  createTestCollection,
  getSet,
} from '../../../test/support/markers';
import { checkSet, listBrandSets } from './setCheck';

const collection = createTestCollection(
  createOwnedMarkers(['copic-sketch:B63', 'winsornewton-promarker:R156']),
);

test('groups the markers of a set by verdict', () => {
  const setCheck = checkSet(getSet('copic-sketch/6-floral-favorites-2'), catalog, collection);

  const codesByVerdict = Object.values(setCheck).map(items =>
    items.map(({ marker }) => marker.code),
  );
  expect(codesByVerdict).toEqual([['RV23', 'RV25', 'YR21', 'B66'], ['RV29'], ['B63']]);
});

test('lists every set of the catalog under a brand', () => {
  const sets = catalog.brands.flatMap(({ id }) => listBrandSets(catalog, collection, id));

  expect(sets.map(({ id }) => id).sort()).toEqual(catalog.sets.map(({ id }) => id).sort());
});
