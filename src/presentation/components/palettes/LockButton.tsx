import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface LockButtonProps {
  code: string;
  backgroundHex: string;
  isLocked: boolean;
  onPress: () => void;
}

export function LockButton({
  code,
  backgroundHex,
  isLocked,
  onPress,
}: LockButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      role="checkbox"
      aria-label={t('palettes.editor.lock', { code })}
      aria-checked={isLocked}
      onPress={onPress}
      width={MIN_TARGET_SIZE}
      height={MIN_TARGET_SIZE}
      padding="xs"
    >
      <Box
        flex={1}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        backgroundColor={isLocked ? 'overlay' : 'transparent'}
      >
        {isLocked ? (
          <Icon icon={Lock} size={18} color="onOverlay" />
        ) : (
          <Icon icon={LockOpen} size={18} backgroundHex={backgroundHex} />
        )}
      </Box>
    </Touchable>
  );
}
