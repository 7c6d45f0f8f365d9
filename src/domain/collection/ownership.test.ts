import { createOwnedMarker, indexOwnedMarkers } from '../../../test/support/markers';
import { addSource, removeSource } from './ownership';

const source = { id: 'set-a', markerIds: ['series:1', 'series:2'] };

test('keeps the ink level, note and photo of a marker that is added again', () => {
  const record = createOwnedMarker('series:1', {
    inkLevel: 'low',
    refillNote: 'Refilled',
    swatchPhotoName: 'swatch.jpg',
  });

  const { saved } = addSource(indexOwnedMarkers([record]), source, '2027-02-01T00:00:00.000Z');

  expect(saved[0]).toEqual({ ...record, sourceIds: ['single', 'set-a'] });
});

test('removes only the markers that have no other source', () => {
  const ownedMarkers = indexOwnedMarkers([
    createOwnedMarker('series:1', { sourceIds: ['set-a', 'set-b'] }),
    createOwnedMarker('series:2', { sourceIds: ['set-a'] }),
  ]);

  expect(removeSource(ownedMarkers, source)).toMatchObject({
    saved: [{ markerId: 'series:1', sourceIds: ['set-b'] }],
    deletedIds: ['series:2'],
  });
});
