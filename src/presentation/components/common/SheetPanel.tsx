import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsTypingInLandscape } from '../../hooks/useIsTypingInLandscape';
import { useAppTheme } from '../../theme/theme';
import { Box } from './Box';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Fills the height of the screen, which a virtualized list needs. Otherwise the content sets it. */
  isFullHeight?: boolean;
  /** Usually a ScrollContent or a list, then a Footer. */
  children: ReactNode;
}

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;

/** The surface of a Sheet. Dragging its header down closes it. */
export function SheetPanel({
  title,
  onClose,
  isFullHeight,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  // The close button of a full-height sheet brings its own padding.
  const headerSpacing = isFullHeight ? 'xxs' : 'm';
  const insets = useSafeAreaInsets();
  const { spacing } = useAppTheme();
  const isTypingInLandscape = useIsTypingInLandscape();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useAnnouncement(title);
  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      // onClose may ask for confirmation and keep the sheet open, so the panel always returns.
      offsetY.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        onClose();
      }
    });

  return (
    <Animated.View
      style={[
        styles.panel,
        isFullHeight && styles.fullHeight,
        { marginTop: spacing.xl },
        offsetStyle,
      ]}
    >
      <Box
        role="dialog"
        aria-label={title}
        flexGrow={1}
        flexShrink={1}
        borderTopLeftRadius="sheet"
        borderTopRightRadius="sheet"
        backgroundColor="surfaceModal"
        style={{ paddingBottom: insets.bottom }}
      >
        {!isTypingInLandscape && (
          <GestureDetector gesture={dragGesture}>
            <Box
              collapsable={false}
              paddingHorizontal="l"
              paddingTop="m"
              paddingBottom={headerSpacing}
              gap={headerSpacing}
            >
              <Box
                alignSelf="center"
                width={40}
                height={4}
                borderRadius="round"
                backgroundColor="outline"
              />
              <Box flexDirection="row" alignItems="center">
                <Text role="heading" variant="sheetTitle" numberOfLines={2} flex={1}>
                  {title}
                </Text>
                {isFullHeight && (
                  <IconButton
                    icon={X}
                    label={t('common.closeSheet', { title })}
                    onPress={onClose}
                  />
                )}
              </Box>
            </Box>
          </GestureDetector>
        )}
        {children}
      </Box>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: 600 },
  fullHeight: { flex: 1, maxWidth: 900 },
});
