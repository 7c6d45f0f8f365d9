import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Shown before the title, for rows that start with something other than an icon. */
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron. Pass null for none. */
  trailing?: ReactNode;
  onPress: () => void;
  /** Marks the row whose detail is open in a split view. */
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  onPress,
  isSelected,
  isDestructive,
  isDisabled,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  return (
    <Touchable
      {...accessibilityProps}
      aria-selected={isSelected}
      onPress={() => onPress()}
      disabled={isDisabled}
      flexDirection="row"
      alignItems="center"
      gap="m"
      minHeight={52}
      padding="m"
      backgroundColor={isSelected ? 'accentSurface' : 'transparent'}
    >
      {leading}
      {icon && <Icon icon={icon} color={isDestructive ? 'error' : 'accentText'} />}
      <Box flex={1}>
        <Text color={isDestructive ? 'error' : 'text'}>{title}</Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
      </Box>
      {value ? (
        <Text variant="bodyMuted" textAlign="right" maxWidth="50%">
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? <Icon icon={ChevronRight} size={18} color="textMuted" /> : trailing}
    </Touchable>
  );
}
