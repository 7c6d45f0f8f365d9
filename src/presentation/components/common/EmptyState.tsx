import type { ReactElement, ReactNode } from 'react';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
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

/** The illustration stands beside the text where both fit, so that the buttons stay in view. */
const LANDSCAPE_LAYOUT = {
  frame: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: 'xxl' },
  text: { flexGrow: 1, flexBasis: 300 },
} as const;
const PORTRAIT_LAYOUT = { frame: { paddingVertical: 'xl' }, text: { width: '100%' } } as const;

/** An empty, no-result or error state. Put it in a ScrollContent or a list, so that it can scroll. */
export function EmptyState({
  title,
  message,
  illustration = <SwatchFanIllustration />,
  children,
}: EmptyStateProps): ReactElement {
  const layout = useIsPhoneLandscape() ? LANDSCAPE_LAYOUT : PORTRAIT_LAYOUT;
  return (
    <Box flexGrow={1} alignItems="center" justifyContent="center" rowGap="l" {...layout.frame}>
      <Box aria-hidden marginBottom="xs">
        {illustration}
      </Box>
      <Box alignItems="center" maxWidth={380} gap="s" {...layout.text}>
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
    </Box>
  );
}
