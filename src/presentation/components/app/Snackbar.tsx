import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useOverlayStores, useServices } from '../../store/contexts';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export const SNACKBAR_DURATION_MS = 7000;
/** Reaching Undo with a screen reader takes many swipes. */
const SCREEN_READER_DURATION_MS = 30_000;

/** Keeps the snackbar above the tab bar. */
const MIN_BOTTOM_OFFSET = 68;

/** Shows the message set through useSnackbar, above any Footer. */
export function Snackbar(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { screenReader } = useServices();
  const { snackbarStore, footerStore } = useOverlayStores();
  const { message } = useStore(snackbarStore);
  const bottomOffset = useStore(footerStore, ({ footerSizes }) =>
    Math.max(MIN_BOTTOM_OFFSET, ...footerSizes.map(({ height }) => height)),
  );
  const { dismissMessage } = useSnackbar();

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message.text);
    const defaultTimer = setTimeout(dismissMessage, SNACKBAR_DURATION_MS);
    const screenReaderTimer = setTimeout(dismissMessage, SCREEN_READER_DURATION_MS);
    screenReader.isEnabled().then(isEnabled => isEnabled && clearTimeout(defaultTimer));
    return () => {
      clearTimeout(defaultTimer);
      clearTimeout(screenReaderTimer);
    };
  }, [message, dismissMessage, screenReader]);

  if (!message) {
    return null;
  }
  const { text, onUndo } = message;

  function undoAndDismiss(): void {
    onUndo?.();
    dismissMessage();
  }

  return (
    <Box
      pointerEvents="box-none"
      position="absolute"
      left={0}
      right={0}
      bottom={insets.bottom + bottomOffset}
      alignItems="center"
      paddingHorizontal="l"
    >
      <Box
        pointerEvents={onUndo ? 'auto' : 'none'}
        flexDirection="row"
        alignItems="center"
        width="100%"
        maxWidth={480}
        minHeight={48}
        borderRadius="button"
        backgroundColor="snackbar"
      >
        <Text role="alert" color="onOverlay" flex={1} paddingHorizontal="l" paddingVertical="m">
          {text}
        </Text>
        {onUndo && (
          <Touchable
            onPress={undoAndDismiss}
            alignSelf="stretch"
            justifyContent="center"
            paddingHorizontal="l"
          >
            <Text variant="bodyStrong" color="accent">
              {t('common.undo')}
            </Text>
          </Touchable>
        )}
      </Box>
    </Box>
  );
}
