// SCAFFOLD
import type { UserData } from '../../src/data/storage/recordTypes';

export function createSampleWishlist(): Partial<UserData> {
  return {};
}
