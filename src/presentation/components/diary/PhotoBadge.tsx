import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface PhotoBadgeProps {
  icon: LucideIcon;
  text?: string;
}

/** A decorative pill in the top right corner of a photo. */
export function PhotoBadge({ icon, text }: PhotoBadgeProps): ReactElement {
  return (
    <Box
      aria-hidden
      pointerEvents="none"
      position="absolute"
      top={0}
      right={0}
      flexDirection="row"
      alignItems="center"
      gap="xs"
      minHeight={26}
      margin="s"
      paddingHorizontal="s"
      borderRadius="round"
      backgroundColor="overlay"
    >
      <Icon icon={icon} size={12} color="onOverlay" />
      {text ? (
        <Text variant="microStrong" color="onOverlay" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {text}
        </Text>
      ) : null}
    </Box>
  );
}
