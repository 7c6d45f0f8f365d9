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
  /** A 'menu' chip opens a sheet, a 'checkbox' toggles, and a 'radio' is one choice of several. */
  kind: 'menu' | 'checkbox' | 'radio';
  isSelected?: boolean;
}

export function Chip({ label, onPress, kind, isSelected = false }: ChipProps): ReactElement {
  const color = isSelected ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role={kind === 'menu' ? 'button' : kind}
      aria-checked={kind === 'menu' ? undefined : isSelected}
      onPress={() => onPress()}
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
        <Text variant="label" color={color} numberOfLines={1} flexShrink={1}>
          {label}
        </Text>
        {kind === 'menu' && <Icon icon={ChevronDown} size={13} color={color} />}
        {kind === 'checkbox' && isSelected && <Icon icon={Check} size={13} color={color} />}
      </Box>
    </Touchable>
  );
}
