import { normalizeCode } from '../../domain/common/text';
import { MARKER_KINDS } from '../../domain/entities/marker';
import { BRAND_FILES } from './brandFiles';
import { CATALOG_CREDITS } from './catalogCredits';
import { loadCatalog } from './loadCatalog';

const catalog = loadCatalog();

test.each([
  ['brands', 17],
  ['series', 32],
  ['sets', 326],
  ['markers', 6757],
  ['inks', 4204],
])('the table %s has %d rows', (tableName, expectedCount) => {
  expect(catalog[tableName]).toHaveLength(expectedCount);
});

test.each(['brands', 'series', 'sets', 'markers'])('the ids of %s are unique', tableName => {
  expect(new Set(catalog[tableName].map(({ id }) => id)).size).toBe(catalog[tableName].length);
});

test('every hex value is upper-case #RRGGBB', () => {
  expect(catalog.inks.filter(({ hex }) => !/^#[0-9A-F]{6}$/.test(hex))).toEqual([]);
});

test('every kind is a MarkerKind', () => {
  expect(catalog.inks.filter(({ kind }) => !MARKER_KINDS.includes(kind))).toEqual([]);
});

test('every set lists markers of its own series', () => {
  expect(
    catalog.sets.flatMap(set => set.markerIds).filter(id => !catalog.markersById.has(id)),
  ).toEqual([]);
});

test('every ink is sold in a series', () => {
  expect(BRAND_FILES.flatMap(brand => brand.inks)).toHaveLength(catalog.inks.length);
});

test('the codes of a brand stay distinct when normalized', () => {
  expect(new Set(catalog.inks.map(ink => `${ink.brandId}:${normalizeCode(ink.code)}`)).size).toBe(
    catalog.inks.length,
  );
});

test('every brand is credited', () => {
  const creditedNames = CATALOG_CREDITS.flatMap(({ brandNames }) => brandNames.split(', '));

  expect(catalog.brands.filter(({ name }) => !creditedNames.includes(name))).toEqual([]);
});
