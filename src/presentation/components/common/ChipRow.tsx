import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Box } from './Box';

interface ChipRowProps {
  children: ReactNode;
}

/** One horizontally scrolling line of chips. It has the screen padding itself, so place it edge to edge. */
export function ChipRow({ children }: ChipRowProps): ReactElement {
  return (
    <Box>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <Box flexDirection="row" gap="s" paddingHorizontal="l">
          {children}
        </Box>
      </ScrollView>
    </Box>
  );
}
