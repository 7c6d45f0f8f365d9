import type { ReactElement } from 'react';
import { MAX_CONTENT_WIDTH } from '../../theme/theme';
import { Box, type BoxProps } from './Box';

/** Fills its parent, and is centred at MAX_CONTENT_WIDTH on wider screens. */
export function ContentColumn(props: BoxProps): ReactElement {
  return <Box flex={1} width="100%" maxWidth={MAX_CONTENT_WIDTH} alignSelf="center" {...props} />;
}
