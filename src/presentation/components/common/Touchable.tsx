import { type BoxProps, createBox } from '@shopify/restyle';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../theme/theme';

interface StaticPressableProps extends Omit<PressableProps, 'children' | 'style'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export type TouchableProps = BoxProps<Theme> &
  Omit<StaticPressableProps, 'onPressIn' | 'onPressOut'>;

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.4;

const PressableBox = createBox<Theme, StaticPressableProps>(Pressable);

/** A pressable Box with pressed and disabled states. Its role defaults to "button". */
export function Touchable(props: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const enabledOpacity = isPressed ? PRESSED_OPACITY : 1;
  return (
    <PressableBox
      role="button"
      opacity={props.disabled ? DISABLED_OPACITY : enabledOpacity}
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}
