import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';
import { SwatchFanIllustration } from './SwatchFanIllustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Defaults to the swatch fan. */
  illustration?: ReactNode;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** An empty, no-result or error state. Put it in a ScrollContent or a list, so that it can scroll. */
export function EmptyState({
  title,
  message,
  illustration = <SwatchFanIllustration />,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Box
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      alignSelf="center"
      width="100%"
      maxWidth={380}
      paddingVertical="xl"
      gap="s"
    >
      <Box aria-hidden marginBottom="m">
        {illustration}
      </Box>
      <Text role="heading" variant="sheetTitle" textAlign="center">
        {title}
      </Text>
      <Text variant="bodyMuted" textAlign="center">
        {message}
      </Text>
      <Box minWidth={220} maxWidth="100%" marginTop="s" gap="s">
        {children}
      </Box>
    </Box>
  );
}
