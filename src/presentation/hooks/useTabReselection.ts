import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { NavigationContext, type ParamListBase } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

type TabNavigation = BottomTabNavigationProp<ParamListBase>;

/**
 * Calls `onReselect` when the component's tab is pressed while it is already selected.
 * Unlike useScrollToTop, it may be used outside a screen, such as in a sheet.
 */
export function useTabReselection(onReselect: () => void): void {
  const navigation = useContext(NavigationContext) as TabNavigation | undefined;
  useEffect(
    () =>
      navigation?.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          onReselect();
        }
      }),
    [navigation, onReselect],
  );
}
