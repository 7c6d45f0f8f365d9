export type MatchQuality = 'nearIdentical' | 'close' | 'rough' | 'noGoodMatch';

const NEAR_IDENTICAL_MAX_DELTA_E = 2;
export const CLOSE_MAX_DELTA_E = 5;
export const ROUGH_MAX_DELTA_E = 10;

export function getMatchQuality(deltaE: number): MatchQuality {
  if (deltaE <= NEAR_IDENTICAL_MAX_DELTA_E) {
    return 'nearIdentical';
  }
  if (deltaE <= CLOSE_MAX_DELTA_E) {
    return 'close';
  }
  return deltaE <= ROUGH_MAX_DELTA_E ? 'rough' : 'noGoodMatch';
}
