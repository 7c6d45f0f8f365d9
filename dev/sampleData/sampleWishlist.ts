import type { UserData } from '../../src/data/storage/recordTypes';
import type { SampleContext } from './sampleContext';

const SAMPLE_MARKER_IDS = ['copic-sketch:BG11', 'copic-sketch:YG97', 'copic-ciao:V12'];

export function createSampleWishlist({ currentDate }: SampleContext): Partial<UserData> {
  const addedAt = currentDate.toISOString();
  return { wishlistItems: SAMPLE_MARKER_IDS.map(markerId => ({ markerId, addedAt })) };
}
