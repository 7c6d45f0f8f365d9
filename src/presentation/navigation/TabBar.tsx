import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Pipette from 'lucide-react-native/icons/pipette';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Box } from '../components/common/Box';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { useIsKeyboardOpen } from '../hooks/useIsKeyboardOpen';
import { useIsTablet } from '../hooks/useIsTablet';
import { COMPACT_FONT_SCALE } from '../theme/theme';
import type { TabRoutes } from './routes';

const TAB_ITEMS = {
  Colors: { icon: LayoutGrid, labelKey: 'app.tabs.colors' },
  Match: { icon: Pipette, labelKey: 'app.tabs.match' },
  Palettes: { icon: SwatchBook, labelKey: 'app.tabs.palettes' },
  Tools: { icon: PencilRuler, labelKey: 'app.tabs.tools' },
  Ideas: { icon: Lightbulb, labelKey: 'app.tabs.ideas' },
} as const;

/** VoiceOver announces tabs only inside a 'tabbar', a role that Android rejects. */
const TAB_BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

const RAIL_ITEM_LAYOUT = { width: 88, minHeight: 68 };
const BAR_ITEM_LAYOUT = { flexGrow: 1, flexShrink: 1, minWidth: 56, minHeight: 56 };

/** The bottom bar on a phone, and the side rail on a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const isRail = useIsTablet();
  if (useIsKeyboardOpen() && !isRail) {
    return null;
  }
  const padding = isRail
    ? { paddingTop: insets.top, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <Box
      accessibilityRole={TAB_BAR_ROLE}
      flexDirection={isRail ? 'column' : 'row'}
      borderTopWidth={isRail ? 0 : 1}
      borderRightWidth={isRail ? 1 : 0}
      borderColor="divider"
      backgroundColor="tabBar"
      style={padding}
    >
      {state.routes.map((route, routeIndex) => {
        const { icon, labelKey } = TAB_ITEMS[route.name as keyof TabRoutes];
        const isSelected = routeIndex === state.index;
        const color = isSelected ? 'accentText' : 'textMuted';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            alignItems="center"
            justifyContent="center"
            gap="xs"
            {...(isRail ? RAIL_ITEM_LAYOUT : BAR_ITEM_LAYOUT)}
          >
            <Icon icon={icon} color={color} />
            <Text
              variant="micro"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}
