import type { ReactElement } from 'react';
import { Box, type BoxProps } from './Box';

/** Chips that wrap onto several lines. */
export function ChipGroup(props: BoxProps): ReactElement {
  return <Box flexDirection="row" flexWrap="wrap" columnGap="s" {...props} />;
}
