import { PortalHost, PortalProvider } from '@gorhom/portal';
import { DefaultTheme, type InitialState, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePrebuiltIndexes } from '../../hooks/usePrebuiltIndexes';
import { useSettings } from '../../hooks/useSettings';
import { useWidgetSync } from '../../hooks/useWidgetSync';
import type { AppLinking } from '../../navigation/linking';
import { RootStack } from '../../navigation/RootStack';
import { useOverlayStores, useServices } from '../../store/contexts';
import { useAppTheme, useThemeName } from '../../theme/theme';
import { Box } from '../common/Box';
import { ConfirmationDialog } from './ConfirmationDialog';
import { Snackbar } from './Snackbar';
import { WriteFailureBanner } from './WriteFailureBanner';

export interface AppShellProps {
  initialNavigationState?: InitialState;
  /** Enables deep links. */
  linking?: AppLinking;
}

/** The screens and the layers above them. The whole shell shrinks to stay clear of the keyboard. */
export function AppShell({ initialNavigationState, linking }: AppShellProps): ReactElement {
  const { splashScreen } = useServices();
  const { onboardingDone } = useSettings();
  const { colors } = useAppTheme();
  const isDark = useThemeName() === 'dark';
  const { modalStore, dialogStore } = useOverlayStores();
  const isModalOpen = useStore(modalStore, ({ openCount }) => openCount > 0);
  const isDialogOpen = useStore(dialogStore, ({ confirmation }) => confirmation !== undefined);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [isDark, colors],
  );
  // A linked screen needs the tabs beneath it, so links are ignored during onboarding.
  const filteredLinking = useMemo(
    () => linking && { ...linking, filter: () => onboardingDone },
    [linking, onboardingDone],
  );
  useWidgetSync();
  usePrebuiltIndexes();

  return (
    <NavigationContainer
      theme={navigationTheme}
      initialState={initialNavigationState}
      linking={filteredLinking}
      onReady={splashScreen.hideSplashScreen}
    >
      <PortalProvider shouldAddRootHost={false}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { backgroundColor: colors.background }]}
        >
          {/* This provider's bottom inset is 0 while the keyboard or the banner lies below it. */}
          <SafeAreaProvider>
            <Box flex={1} collapsable={false} aria-hidden={isDialogOpen}>
              <Box flex={1} collapsable={false} aria-hidden={isModalOpen}>
                <RootStack />
              </Box>
              <PortalHost name="root" />
              <Snackbar />
            </Box>
            <ConfirmationDialog />
          </SafeAreaProvider>
          <WriteFailureBanner />
        </KeyboardAvoidingView>
      </PortalProvider>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
