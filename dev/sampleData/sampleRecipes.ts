// SCAFFOLD
import type { UserData } from '../../src/data/storage/recordTypes';

export function createSampleRecipes(): Partial<UserData> {
  return {};
}
