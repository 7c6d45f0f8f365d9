// SCAFFOLD
import type { UserData } from '../../src/data/storage/recordTypes';

export function createSampleCharts(): Partial<UserData> {
  return {};
}
