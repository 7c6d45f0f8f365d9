import { type RefObject, useEffect, useRef } from 'react';
import { type ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useLayoutSize } from '../../hooks/useLayoutSize';

/** Room for the hint or error below an input, in points. */
const HINT_HEIGHT = 32;

/**
 * Scrolls a focused input inside `contentRef` above the keyboard, because iOS keeps the scroll
 * offset when the scroll view shrinks. Returns props for the scroll view.
 */
export function useFocusedInputScroll(
  scrollRef: RefObject<ScrollView | null>,
  contentRef: RefObject<View | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  const isKeyboardOpen = useIsKeyboardOpen();
  const [viewportSize, handleLayout] = useLayoutSize();
  const scrollOffset = useRef(0);

  useEffect(() => {
    if (!isKeyboardOpen || !viewportSize || !contentRef.current) {
      return;
    }
    // measureLayout does not call back for an input outside contentRef.
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const requiredOffset = Math.min(top, top + height + HINT_HEIGHT - viewportSize.height);
      if (requiredOffset > scrollOffset.current) {
        scrollRef.current?.scrollTo({ y: requiredOffset });
      }
    });
  }, [isKeyboardOpen, viewportSize, scrollRef, contentRef]);

  return {
    onLayout: handleLayout,
    onScroll({ nativeEvent }) {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
