import type { ReactElement, ReactNode } from 'react';
import { useIsTypingInLandscape } from '../../hooks/useIsTypingInLandscape';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from '../../theme/theme';
import { BackButton } from './BackButton';
import { Box } from './Box';
import { ContentColumn } from './ContentColumn';
import { ScreenFrame } from './ScreenFrame';
import { Text } from './Text';

interface StackScreenProps {
  title: string;
  /** IconButtons at the end of the header. */
  actions?: ReactNode;
  /** Lets the content use the whole width of a large screen. */
  isFullWidth?: boolean;
  /** Usually a ScrollContent or a list, then a Footer. */
  children: ReactNode;
}

/** The frame of a pushed screen or a detail pane: back button, title and actions. */
export function StackScreen({
  title,
  actions,
  isFullWidth,
  children,
}: StackScreenProps): ReactElement {
  const isTypingInLandscape = useIsTypingInLandscape();
  return (
    <ScreenFrame>
      <Box
        visible={!isTypingInLandscape}
        flexDirection="row"
        alignItems="center"
        minHeight={56}
        paddingHorizontal="xs"
      >
        <Box width={MIN_TARGET_SIZE}>
          <BackButton />
        </Box>
        <Text role="heading" variant="stackTitle" textAlign="center" numberOfLines={2} flex={1}>
          {title}
        </Text>
        <Box flexDirection="row" alignItems="center" minWidth={MIN_TARGET_SIZE}>
          {actions}
        </Box>
      </Box>
      <ContentColumn maxWidth={isFullWidth ? '100%' : MAX_CONTENT_WIDTH}>{children}</ContentColumn>
    </ScreenFrame>
  );
}
