import { memo, type ReactElement } from 'react';
import { useSettings } from '../hooks/useSettings';
import { MarkerDetailScreen } from '../screens/markerDetail/MarkerDetailScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { BrandSetupScreen } from '../screens/setup/BrandSetupScreen';
import { BrandsScreen } from '../screens/setup/BrandsScreen';
import { WelcomeScreen } from '../screens/setup/WelcomeScreen';
import { Stack } from './stack';
import { TabsScreen } from './TabsScreen';

export const RootStack = memo(function RootStack(): ReactElement {
  const { onboardingDone } = useSettings();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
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
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
});
