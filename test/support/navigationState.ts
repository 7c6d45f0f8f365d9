import type { InitialState } from '@react-navigation/native';

const TAB_NAMES = ['Colors', 'Match', 'Palettes', 'Tools', 'Ideas'];

/** Returns a state that shows `routeName`, which is a tab or a stack screen above the tabs. */
export function createNavigationState(routeName: string, params?: object): InitialState {
  const route = { name: routeName, params };
  return TAB_NAMES.includes(routeName)
    ? { routes: [{ name: 'Tabs', state: { routes: [route] } }] }
    : { routes: [{ name: 'Tabs' }, route] };
}
