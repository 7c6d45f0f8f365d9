import type { ReactElement } from 'react';
import { Box, type BoxProps } from './Box';

interface CardProps extends BoxProps {
  isSelected?: boolean;
}

export function Card({ isSelected, ...boxProps }: CardProps): ReactElement {
  return (
    <Box
      backgroundColor="surface"
      borderRadius="card"
      borderWidth={1}
      borderColor={isSelected ? 'accent' : 'divider'}
      overflow="hidden"
      {...boxProps}
    />
  );
}
