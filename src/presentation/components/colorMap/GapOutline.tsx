import type { ReactElement } from 'react';
import { Box, type BoxProps } from '../common/Box';

/** The dashed frame of a cell without markers. It fills its parent. */
export function GapOutline(props: BoxProps): ReactElement {
  return (
    <Box
      flex={1}
      alignItems="center"
      justifyContent="center"
      borderWidth={1}
      borderStyle="dashed"
      borderColor="textMuted"
      {...props}
    />
  );
}
