import { useWindowDimensions } from 'react-native';

const MIN_TABLET_WIDTH = 768;
const MIN_TABLET_SHORT_SIDE = 600;

/** True when the window is large enough for the side rail and the list-detail split. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= MIN_TABLET_WIDTH && Math.min(width, height) >= MIN_TABLET_SHORT_SIDE;
}
