import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface OverlayButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isHighlighted?: boolean;
}

/** A pill button that stays legible on top of any photo. */
export function OverlayButton({
  icon,
  label,
  onPress,
  isHighlighted,
}: OverlayButtonProps): ReactElement {
  const color = isHighlighted ? 'onAccent' : 'onOverlay';
  return (
    <Touchable
      onPress={() => onPress()}
      flexShrink={1}
      flexDirection="row"
      alignItems="center"
      gap="s"
      minHeight={MIN_TARGET_SIZE}
      paddingHorizontal="m"
      borderRadius="round"
      backgroundColor={isHighlighted ? 'accent' : 'overlay'}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="label" color={color} flexShrink={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  );
}
