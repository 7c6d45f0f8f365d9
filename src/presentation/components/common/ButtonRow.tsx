import type { ReactElement } from 'react';
import { Box, type BoxProps } from './Box';

/** Lays out Buttons that have a `flex` side by side, and wraps them when their labels do not fit. */
export function ButtonRow(props: BoxProps): ReactElement {
  return <Box flexDirection="row" flexWrap="wrap" gap="s" {...props} />;
}
