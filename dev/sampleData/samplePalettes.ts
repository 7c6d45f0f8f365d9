// SCAFFOLD
import type { UserData } from '../../src/data/storage/recordTypes';

export function createSamplePalettes(): Partial<UserData> {
  return {};
}
