import {
  catalog,
  createOwnedMarker,
  createOwnedMarkers,
  createTestCollection,
  getMarker,
} from '../../../test/support/markers';
import { checkColor, checkMarker, findInksByCode } from './buyCheck';

const crimson = getMarker('copic-sketch:RV29');
const carmine = getMarker('winsornewton-promarker:R156');
const collection = createTestCollection(createOwnedMarkers([crimson.id, 'copic-sketch:B24']));

test.each([
  ['the owned marker itself', crimson.id, 'owned'],
  ['the same ink in another series', 'copic-ciao:RV29', 'duplicate'],
  ['a marker at deltaE 2.47', 'shinhan-twin:RP291', 'duplicate'],
  ['a marker at deltaE 3.01', 'shinhan-twin:R5', 'new'],
])('gives %s (%s) the verdict %s', (_description, markerId, expectedVerdict) => {
  expect(checkMarker(getMarker(markerId), collection).verdict).toBe(expectedVerdict);
});

test('counts a dried-out marker as a duplicate', () => {
  const dryCollection = createTestCollection([createOwnedMarker(crimson.id, { inkLevel: 'dry' })]);

  expect(checkMarker(carmine, dryCollection).verdict).toBe('duplicate');
});

test('does not list an owned marker as near to itself', () => {
  const { otherMatches } = checkMarker(crimson, collection);

  expect(otherMatches.map(({ marker }) => marker.code)).toEqual(['B24']);
});

test('calls any marker new for an empty collection', () => {
  expect(checkMarker(crimson, createTestCollection([])).verdict).toBe('new');
});

test('calls the exact colour of an owned marker a duplicate', () => {
  expect(checkColor(crimson.lab, collection)).toMatchObject({
    verdict: 'duplicate',
    nearestMatch: { marker: crimson },
  });
});

test('finds an ink once although several series sell it', () => {
  expect(findInksByCode(catalog, collection, 'r-156')).toEqual([carmine]);
});

test("lists an old code of the user's brand before another brand's current code", () => {
  const ohuhuCollection = createTestCollection(createOwnedMarkers(['ohuhu-honolulu:RV29']));

  const inks = findInksByCode(catalog, ohuhuCollection, 'R1');

  expect(inks.map(({ inkId }) => inkId)).toEqual(['ohuhu:R210', 'shinhan:R1']);
});
