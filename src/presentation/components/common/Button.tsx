import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { type ColorToken, MIN_TARGET_SIZE, useAppTheme } from '../../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  /** The button's share of a row. In a column, Yoga would stretch it to the height of the screen. */
  flex?: number;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

const VARIANT_COLORS: Record<
  ButtonVariant,
  Record<'background' | 'border' | 'content', ColorToken>
> = {
  primary: { background: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { background: 'transparent', border: 'outline', content: 'text' },
  text: { background: 'transparent', border: 'transparent', content: 'accentText' },
  destructive: { background: 'errorSurface', border: 'error', content: 'error' },
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  flex,
  isCompact,
  isDisabled,
  isBusy,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const { background, border, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      // Growing from the label's own width keeps a long translation on one line where it fits.
      flexGrow={flex}
      flexShrink={flex ? 1 : 0}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="s"
      minHeight={isCompact ? MIN_TARGET_SIZE : 52}
      paddingHorizontal={isCompact ? 'm' : 'l'}
      paddingVertical="xs"
      borderRadius="button"
      borderWidth={1}
      borderColor={border}
      backgroundColor={background}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} size={18} color={content} />}
      <Text
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={content}
        textAlign="center"
        flexShrink={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}
