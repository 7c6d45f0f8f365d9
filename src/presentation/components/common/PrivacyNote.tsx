import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

interface PrivacyNoteProps {
  message: string;
}

export function PrivacyNote({ message }: PrivacyNoteProps): ReactElement {
  return (
    <Box flexDirection="row" alignItems="center" justifyContent="center" gap="s">
      <Icon icon={Lock} size={13} color="textMuted" />
      <Text variant="caption" flexShrink={1}>
        {message}
      </Text>
    </Box>
  );
}
