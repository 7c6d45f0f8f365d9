import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppTheme } from '../../theme/theme';
import { Box } from './Box';
import { Text } from './Text';

interface LoadingStateProps {
  message: string;
}

export function LoadingState({ message }: LoadingStateProps): ReactElement {
  const { colors } = useAppTheme();
  useAnnouncement(message);
  return (
    <Box
      accessible
      aria-busy
      flexGrow={1}
      alignItems="center"
      justifyContent="center"
      padding="xl"
      gap="l"
    >
      <ActivityIndicator size="large" color={colors.accent} />
      <Text variant="bodyMuted" textAlign="center">
        {message}
      </Text>
    </Box>
  );
}
