import { catalog, createOwnedMarkers, createTestCollection } from '../../../test/support/markers';
import { hasColor } from '../entities/marker';
import { createColorMap, hasGaps, listUnownedCellMarkers } from './colorMap';

const DARK_RED = { hueBand: 'red', lightnessBand: 'dark' };
const collection = createTestCollection(createOwnedMarkers(['shinhan-twin:R1']));

test('has 13 rows of 4 cells even without markers', () => {
  expect(createColorMap([]).map(({ cells }) => cells.length)).toEqual(Array(13).fill(4));
});

test('fills every cell from the catalog', () => {
  expect(hasGaps(createColorMap(catalog.inks))).toBe(false);
});

test('puts every ink but the blenders in exactly one cell', () => {
  const cells = createColorMap(catalog.inks).flatMap(row => row.cells);

  const markerIds = cells.flatMap(({ markers }) => markers.map(({ id }) => id));
  const expectedIds = catalog.inks.filter(hasColor).map(({ id }) => id);
  expect(markerIds.sort()).toEqual(expectedIds.sort());
});

test("offers the user's own brand first", () => {
  expect(listUnownedCellMarkers(catalog, collection, DARK_RED)[0].brandId).toBe('shinhan');
});

test('does not offer an owned ink', () => {
  const inkIds = listUnownedCellMarkers(catalog, collection, DARK_RED).map(({ inkId }) => inkId);

  expect(inkIds).not.toContain('shinhan:R1');
});
