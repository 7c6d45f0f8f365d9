import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useTabReselection } from '../../hooks/useTabReselection';
import { useAppTheme } from '../../theme/theme';

interface VirtualListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. Pass the query or filter that produced `data`. */
  scrollResetKey?: string;
}

// FlashList would otherwise hold the first visible row in place and hide rows inserted above it.
const SCROLL_ANCHORING = { disabled: true };

/** A FlashList with the screen padding and the app's keyboard behaviour. */
export function VirtualList<Item>({
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const { spacing } = useAppTheme();
  const listRef = useRef<FlashListRef<Item>>(null);
  useTabReselection(() => listRef.current?.scrollToTop({ animated: true }));

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingHorizontal: spacing.l, paddingBottom: spacing.l }}
      {...listProps}
    />
  );
}
