import { memo, type ReactElement } from 'react';
import { useSettings } from '../hooks/useSettings';
import { BlendsScreen } from '../screens/blends/BlendsScreen';
import { MarkerDetailScreen } from '../screens/markerDetail/MarkerDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BrandSetupScreen } from '../screens/setup/BrandSetupScreen';
import { BrandsScreen } from '../screens/setup/BrandsScreen';
import { WelcomeScreen } from '../screens/setup/WelcomeScreen';
import { chartScreens } from './featureScreens/chartScreens';
import { collectionScreens } from './featureScreens/collectionScreens';
import { diaryScreens } from './featureScreens/diaryScreens';
import { ideaScreens } from './featureScreens/ideaScreens';
import { paletteScreens } from './featureScreens/paletteScreens';
import { recipeScreens } from './featureScreens/recipeScreens';
import { sceneScreens } from './featureScreens/sceneScreens';
import { shoppingScreens } from './featureScreens/shoppingScreens';
import { Stack } from './stack';
import { TabsScreen } from './TabsScreen';

// From iOS 26 a swipe anywhere goes back, which would compete with drags on a photo. The edge swipe remains.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export const RootStack = memo((): ReactElement => {
  const { onboardingDone } = useSettings();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {onboardingDone ? (
        <Stack.Screen name="Tabs" component={TabsScreen} />
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
      {/* The key closes the setup screens when onboarding ends. */}
      <Stack.Group navigationKey={onboardingDone ? 'app' : 'onboarding'}>
        <Stack.Screen name="Brands" component={BrandsScreen} />
        <Stack.Screen name="BrandSetup" component={BrandSetupScreen} />
      </Stack.Group>
      <Stack.Screen name="MarkerDetail" component={MarkerDetailScreen} />
      <Stack.Screen name="Blends" component={BlendsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {paletteScreens}
      {sceneScreens}
      {recipeScreens}
      {collectionScreens}
      {chartScreens}
      {shoppingScreens}
      {ideaScreens}
      {diaryScreens}
    </Stack.Navigator>
  );
});
RootStack.displayName = 'RootStack';
