import { useIsLandscape } from './useIsLandscape';
import { useIsTablet } from './useIsTablet';

/** True for a wide window of little height, where stacked content belongs side by side. */
export function useIsPhoneLandscape(): boolean {
  const isTablet = useIsTablet();
  return useIsLandscape() && !isTablet;
}
