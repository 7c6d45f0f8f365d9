import { ThemeProvider } from '@shopify/restyle';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { resolveLanguage, type Settings } from '../../../domain/entities/settings';
import type { DeviceLocale } from '../../../domain/ports/system';
import { createI18n } from '../../../infrastructure/i18n/createI18n';
import { darkTheme, lightTheme } from '../../theme/theme';

interface AppearanceProviderProps {
  settings: Settings;
  deviceLocale: DeviceLocale;
  children: ReactNode;
}

/** Provides the theme and the translations that `settings` select. */
export function AppearanceProvider({
  settings,
  deviceLocale,
  children,
}: AppearanceProviderProps): ReactElement {
  const systemTheme = useColorScheme();
  const isDark = (settings.theme === 'system' ? systemTheme : settings.theme) === 'dark';
  const language = resolveLanguage(settings.language, deviceLocale.getLanguageTags());
  const i18n = useMemo(() => createI18n(language), [language]);
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={isDark ? darkTheme : lightTheme}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
