import { catalog } from '../../../test/support/markers';
import { findMarkersByBrandAndCode, parseCustomMarkerValues, parseHexInput } from './customMarkers';
import { isMarkerReferenced } from './markerReferences';

const VALUES = { brandName: 'Acme', code: 'A1', name: 'Rose', hex: '#E04F5F' };

test.each([
  ['e04f5f', '#E04F5F'],
  [' #e04f5f ', '#E04F5F'],
  ['#f00', '#FF0000'],
  ['123', undefined],
  ['#E04F5', undefined],
])('parseHexInput(%j) returns %j', (text, expectedHex) => {
  expect(parseHexInput(text)).toBe(expectedHex);
});

test('parseCustomMarkerValues collapses whitespace', () => {
  expect(parseCustomMarkerValues({ ...VALUES, name: ' Old \n rose ' }).name).toBe('Old rose');
});

test.each([{ brandName: ' ' }, { code: '--' }, { code: 'A'.repeat(17) }, { hex: 'red' }])(
  'parseCustomMarkerValues rejects %j',
  overrides => {
    expect(parseCustomMarkerValues({ ...VALUES, ...overrides })).toBeUndefined();
  },
);

test('findMarkersByBrandAndCode ignores case, spaces and hyphens', () => {
  const [marker] = findMarkersByBrandAndCode(catalog, { brandName: ' COPIC', code: 'c 3' });

  expect(marker.id).toBe('copic-sketch:C-3');
});

test('findMarkersByBrandAndCode ignores the same code in another brand', () => {
  expect(findMarkersByBrandAndCode(catalog, { brandName: 'Acme', code: 'B24' })).toEqual([]);
});

test.each([
  ['palettes', { colors: [{ markerId: 'custom:a' }] }],
  ['recipes', { markerIds: ['custom:a'] }],
  ['diaryEntries', { markerIds: ['custom:a'] }],
])('isMarkerReferenced finds a marker in %s', (recordType, record) => {
  const userData = { palettes: [], recipes: [], diaryEntries: [], [recordType]: [record] };

  expect(isMarkerReferenced(userData, 'custom:a')).toBe(true);
});
