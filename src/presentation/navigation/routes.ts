import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChartRoutes } from './featureRoutes/chartRoutes';
import type { CollectionRoutes } from './featureRoutes/collectionRoutes';
import type { DiaryRoutes } from './featureRoutes/diaryRoutes';
import type { IdeaRoutes } from './featureRoutes/ideaRoutes';
import type { PaletteRoutes } from './featureRoutes/paletteRoutes';
import type { RecipeRoutes } from './featureRoutes/recipeRoutes';
import type { SceneRoutes } from './featureRoutes/sceneRoutes';
import type { ShoppingRoutes } from './featureRoutes/shoppingRoutes';

export type TabRoutes = {
  Colors: undefined;
  Match: undefined;
  Palettes: undefined;
  Tools: undefined;
  Ideas: undefined;
};

type CoreRoutes = {
  Welcome: undefined;
  Brands: undefined;
  BrandSetup: { brandId: string; seriesId?: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  MarkerDetail: { markerId: string };
  Blends: undefined;
  Settings: undefined;
  About: undefined;
};

export type StackRoutes = CoreRoutes &
  ChartRoutes &
  CollectionRoutes &
  DiaryRoutes &
  IdeaRoutes &
  PaletteRoutes &
  RecipeRoutes &
  SceneRoutes &
  ShoppingRoutes;

export type ScreenProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  RouteName
>;
