import { createOwnedMarker, indexOwnedMarkers } from '../../../test/support/markers';
import { mergeImport } from './mergeImport';

const STORED_MARKER = createOwnedMarker('copic-ciao:B24', {
  inkLevel: 'low',
  refillNote: 'Soon',
  swatchPhotoName: 'swatch.jpg',
  sourceIds: ['copic-ciao'],
});

function mergeEntry(fields) {
  const entries = [{ markerId: STORED_MARKER.markerId, ...fields }];
  return mergeImport(
    indexOwnedMarkers([STORED_MARKER]),
    { entries, newCustomMarkers: [] },
    { generateId: () => 'id' },
    '2027-02-02T00:00:00.000Z',
  ).ownedMarkers;
}

test('an entry without values leaves the stored marker alone', () => {
  expect(mergeEntry({})).toEqual([]);
});

test.each([{ inkLevel: 'dry' }, { refillNote: 'Ordered' }])('%j changes no other field', fields => {
  expect(mergeEntry(fields)).toEqual([{ ...STORED_MARKER, ...fields }]);
});
