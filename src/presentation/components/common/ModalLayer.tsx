import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlayStores } from '../../store/contexts';
import { useAppTheme } from '../../theme/theme';
import { Box, type BoxProps } from './Box';

interface ModalLayerProps extends BoxProps {
  /** Called for a tap on the backdrop, Android back and the screen reader's escape gesture. Omit it to block the app. */
  onClose?: () => void;
  /** False for content that draws behind the home indicator. */
  hasBottomInset?: boolean;
}

const FADE_DURATION_MS = 150;

/**
 * The backdrop of a sheet or dialog. It is drawn in the app's own view tree: iOS cannot present a
 * picker or a share sheet while a native Modal is closing.
 */
export function ModalLayer({
  onClose,
  hasBottomInset = true,
  ...boxProps
}: ModalLayerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const { modalStore } = useOverlayStores();
  // Android calls the newest back listener first, so each layer subscribes once, when it opens.
  const latestOnClose = useRef(onClose);
  useEffect(() => {
    latestOnClose.current = onClose;
  });

  useEffect(() => {
    modalStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      latestOnClose.current?.();
      return true;
    });
    return () => {
      modalStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
      subscription.remove();
    };
  }, [modalStore]);

  useEffect(() => Keyboard.dismiss(), []);

  const safeAreaMargins = {
    marginTop: insets.top,
    marginBottom: hasBottomInset ? insets.bottom : 0,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        disabled={!onClose}
        onPress={() => onClose?.()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <Box flex={1} pointerEvents="box-none" style={safeAreaMargins} {...boxProps} />
    </Animated.View>
  );
}
