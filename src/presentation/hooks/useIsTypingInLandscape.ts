import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useIsPhoneLandscape } from './useIsPhoneLandscape';

/** True when the keyboard leaves about 130 pt of height. Headers and footers then hide, so that the field fits. */
export function useIsTypingInLandscape(): boolean {
  const isKeyboardOpen = useIsKeyboardOpen();
  return useIsPhoneLandscape() && isKeyboardOpen;
}
