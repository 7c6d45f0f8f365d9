import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';

interface CardRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive rows look like a RowGroup. */
export function CardRow({ isFirst, isLast, children }: CardRowProps): ReactElement {
  const topRadius = isFirst ? 'card' : 'none';
  const bottomRadius = isLast ? 'card' : 'none';
  return (
    <Box
      backgroundColor="surface"
      borderColor="divider"
      borderWidth={1}
      borderBottomWidth={isLast ? 1 : 0}
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      overflow="hidden"
    >
      {children}
    </Box>
  );
}
