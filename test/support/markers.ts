import { getBundledCatalog } from '../../src/data/catalog/loadCatalog';
import { convertCustomMarker } from '../../src/domain/catalog/effectiveCatalog';
import { createCollection } from '../../src/domain/collection/collection';

export const catalog = getBundledCatalog();

export function getMarker(markerId) {
  const marker = catalog.markersById.get(markerId);
  if (!marker) {
    throw new Error(`markerId ${markerId} is not in the catalog`);
  }
  return marker;
}

export function getSet(setId) {
  return catalog.sets.find(({ id }) => id === setId);
}

export const HONOLULU_120 = getSet('ohuhu-honolulu/120-colors');

/** Returns a marker outside the catalog whose code is `hex`. */
export function createTestMarker(hex, overrides = {}) {
  const customMarker = { id: `custom:${hex}`, brandName: 'Test', code: hex, name: '', hex };
  return {
    ...convertCustomMarker(customMarker, { id: 'test', name: 'Test', seriesIds: [] }),
    ...overrides,
  };
}

export function createOwnedMarker(markerId, overrides = {}) {
  return {
    markerId,
    inkLevel: 'full',
    sourceIds: ['single'],
    addedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createOwnedMarkers(markerIds) {
  return markerIds.map(markerId => createOwnedMarker(markerId));
}

export function indexOwnedMarkers(ownedMarkers) {
  return new Map(ownedMarkers.map(record => [record.markerId, record]));
}

export function createTestCollection(ownedMarkers) {
  return createCollection(catalog, indexOwnedMarkers(ownedMarkers));
}
