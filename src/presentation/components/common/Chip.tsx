import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** An 'action' chip acts at once, a 'menu' opens a sheet, a 'checkbox' toggles, and a 'radio' is one choice of several. */
  kind: 'action' | 'menu' | 'checkbox' | 'radio';
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  onPress,
  kind,
  icon,
  isSelected = false,
  isDisabled,
}: ChipProps): ReactElement {
  const color = isSelected ? 'accentText' : 'textMuted';
  const isButton = kind === 'action' || kind === 'menu';
  return (
    <Touchable
      role={isButton ? 'button' : kind}
      aria-checked={isButton ? undefined : isSelected}
      onPress={() => onPress()}
      disabled={isDisabled}
      minHeight={MIN_TARGET_SIZE}
      maxWidth="100%"
      justifyContent="center"
    >
      <Box
        flexDirection="row"
        alignItems="center"
        justifyContent="center"
        gap="xs"
        minWidth={MIN_TARGET_SIZE}
        paddingVertical="s"
        paddingHorizontal="m"
        borderRadius="round"
        borderWidth={1}
        borderColor={isSelected ? 'accent' : 'outline'}
        backgroundColor={isSelected ? 'accentSurface' : 'transparent'}
      >
        {icon && <Icon icon={icon} size={14} color="accentText" />}
        <Text variant="label" color={color} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        {kind === 'menu' && <Icon icon={ChevronDown} size={13} color={color} />}
        {kind === 'checkbox' && isSelected && <Icon icon={Check} size={13} color={color} />}
      </Box>
    </Touchable>
  );
}
