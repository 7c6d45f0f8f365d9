import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, type View } from 'react-native';
import { useTabReselection } from '../../hooks/useTabReselection';
import { Box, type BoxProps } from './Box';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Vertically scrolling content with the screen padding and the gap between sections. */
export function ScrollContent(props: BoxProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollProps = useFocusedInputScroll(scrollRef, contentRef);
  useTabReselection(() => scrollRef.current?.scrollTo({ y: 0 }));

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      {...scrollProps}
    >
      <Box
        ref={contentRef}
        flexGrow={1}
        paddingHorizontal="l"
        paddingTop="xs"
        paddingBottom="l"
        gap="l"
        {...props}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
