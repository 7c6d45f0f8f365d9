import type { UserData } from '../../src/data/storage/recordTypes';
import type { InkLevel } from '../../src/domain/entities/ownedMarker';
import type { SampleContext } from './sampleContext';

const SAMPLE_SET_IDS = [
  'ohuhu-honolulu/120-colors',
  'ohuhu-honolulu/36-skin-tone',
  'copic-sketch/6-bold-primaries',
  'copic-sketch/6-floral-favorites-2',
  'copic-sketch/6-sea-sky',
  'copic-sketch/5-blending-basics',
];

function getSampleInkLevel(markerIndex: number): InkLevel {
  if (markerIndex % 53 === 40) {
    return 'dry';
  }
  return markerIndex % 23 === 11 ? 'low' : 'full';
}

export function createSampleCollection({ catalog, currentDate }: SampleContext): Partial<UserData> {
  const sets = catalog.sets.filter(set => SAMPLE_SET_IDS.includes(set.id));
  const ownedMarkers = [...new Set(sets.flatMap(set => set.markerIds))].map(
    (markerId, markerIndex) => {
      const inkLevel = getSampleInkLevel(markerIndex);
      return {
        markerId,
        inkLevel,
        refillNote: inkLevel === 'dry' ? 'Needs a refill and a new brush nib' : undefined,
        sourceIds: sets.filter(set => set.markerIds.includes(markerId)).map(set => set.id),
        addedAt: currentDate.toISOString(),
      };
    },
  );
  return { ownedMarkers };
}
