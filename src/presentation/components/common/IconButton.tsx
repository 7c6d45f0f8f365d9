import type { ReactElement } from 'react';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Icon, type IconProps } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends IconProps {
  /** The name that screen readers announce. */
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  onPress,
  isDisabled,
  ...iconProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      width={MIN_TARGET_SIZE}
      height={MIN_TARGET_SIZE}
      alignItems="center"
      justifyContent="center"
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}
