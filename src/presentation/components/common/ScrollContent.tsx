import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Box, type BoxProps } from './Box';

/** Vertically scrolling content with the screen padding and the gap between sections. */
export function ScrollContent(props: BoxProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <Box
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
