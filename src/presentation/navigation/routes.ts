import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Colors: undefined;
  Match: undefined;
  Palettes: undefined;
  Tools: undefined;
  Ideas: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Brands: undefined;
  BrandSetup: { brandId: string; seriesId?: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MarkerDetail: { markerId: string };
  Settings: undefined;
  About: undefined;
};

export type ScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;
