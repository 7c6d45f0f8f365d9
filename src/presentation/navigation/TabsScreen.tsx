import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useIsTablet } from '../hooks/useIsTablet';
import { ColorsScreen } from '../screens/colors/ColorsScreen';
import { IdeasScreen } from '../screens/ideas/IdeasScreen';
import { MatchScreen } from '../screens/match/MatchScreen';
import { PalettesScreen } from '../screens/palettes/PalettesScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabsScreen(): ReactElement {
  const tabBarPosition = useIsTablet() ? 'left' : 'bottom';
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false, tabBarPosition }}>
      <Tabs.Screen name="Colors" component={ColorsScreen} />
      <Tabs.Screen name="Match" component={MatchScreen} />
      <Tabs.Screen name="Palettes" component={PalettesScreen} />
      <Tabs.Screen name="Tools" component={ToolsScreen} />
      <Tabs.Screen name="Ideas" component={IdeasScreen} />
    </Tabs.Navigator>
  );
}
