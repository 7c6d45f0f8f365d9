import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useSettings } from '../../hooks/useSettings';
import { useServices } from '../../store/contexts';
import { AppearanceProvider } from './AppearanceProvider';
import { AppShell, type AppShellProps } from './AppShell';
import { FailureScreen } from './FailureScreen';

/** The app for a loaded session. The session lies outside the error boundary, so a crash loses no data. */
export function SessionRoot(shellProps: AppShellProps): ReactElement {
  const { deviceLocale, splashScreen, systemAppearance } = useServices();
  const settings = useSettings();

  useEffect(() => {
    systemAppearance.setTheme(settings.theme);
  }, [systemAppearance, settings.theme]);

  function renderFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
    return (
      <FailureScreen failure="crashed" splashScreen={splashScreen} onRetry={resetErrorBoundary} />
    );
  }

  return (
    <AppearanceProvider settings={settings} deviceLocale={deviceLocale}>
      <ErrorBoundary fallbackRender={renderFallback}>
        <AppShell {...shellProps} />
      </ErrorBoundary>
    </AppearanceProvider>
  );
}
