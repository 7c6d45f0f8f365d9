import { getBundledCatalog } from '../../src/data/catalog/loadCatalog';
import type { UserData } from '../../src/data/storage/recordTypes';

const TIMESTAMP = '2027-01-01T00:00:00.000Z';

/** The whole catalog owned, 500 palettes, 500 recipes and 1,000 diary entries. */
export function createLargeUserData(): Partial<UserData> {
  const markerIds = getBundledCatalog().markers.map(({ id }) => id);
  const markerIdLists = Array.from({ length: 1000 }, (_, index) =>
    markerIds.slice(5 * index, 5 * index + 5),
  );
  return {
    ownedMarkers: markerIds.map((markerId, index) => ({
      markerId,
      inkLevel: index % 10 === 0 ? 'low' : 'full',
      sourceIds: ['single'],
      addedAt: TIMESTAMP,
    })),
    palettes: markerIdLists.slice(0, 500).map((ids, index) => ({
      id: `palette${index}`,
      name: `Palette ${index}`,
      source: 'import',
      seed: 0,
      colors: ids.map(markerId => ({ markerId })),
      createdAt: TIMESTAMP,
    })),
    recipes: markerIdLists.slice(0, 500).map((ids, index) => ({
      id: `recipe${index}`,
      title: `Recipe ${index}`,
      steps: '',
      markerIds: ids,
      updatedAt: TIMESTAMP,
    })),
    diaryEntries: markerIdLists.map((ids, index) => ({
      id: `entry${index}`,
      title: `Entry ${index}`,
      date: `${2000 + (index % 25)}-12-01`,
      markerIds: ids,
      photoNames: [],
    })),
  };
}
