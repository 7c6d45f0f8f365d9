// SCAFFOLD
import type { UserData } from '../../src/data/storage/recordTypes';

export function createSampleDiary(): Partial<UserData> {
  return {};
}
