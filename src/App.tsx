import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UnsupportedSchemaVersionError } from './data/storage/readStoredData';
import { DEFAULT_SETTINGS } from './domain/entities/settings';
import type { Services } from './domain/ports/services';
import { AppearanceProvider } from './presentation/components/app/AppearanceProvider';
import type { AppShellProps } from './presentation/components/app/AppShell';
import { type AppFailure, FailureScreen } from './presentation/components/app/FailureScreen';
import { SessionRoot } from './presentation/components/app/SessionRoot';
import {
  OverlayContext,
  ReloadSessionContext,
  SessionContext,
} from './presentation/store/contexts';
import { createOverlayStores } from './presentation/store/overlayStores';
import { openSession, type Session } from './presentation/store/session';

interface AppProps extends AppShellProps {
  services: Services;
}

/** Both fields are undefined while the launch screen is still showing. */
interface LoadResult {
  session?: Session;
  failure?: AppFailure;
}

export function App({ services, ...shellProps }: AppProps): ReactElement {
  const [overlayStores] = useState(createOverlayStores);
  const [{ session, failure }, setLoadResult] = useState<LoadResult>({});

  const loadSession = useCallback(async () => {
    try {
      setLoadResult({ session: await openSession(services) });
    } catch (error) {
      setLoadResult({
        failure: error instanceof UnsupportedSchemaVersionError ? 'newerVersion' : 'readFailed',
      });
    }
  }, [services]);

  useEffect(() => {
    loadSession();
  }, [loadSession]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {session && (
          <OverlayContext value={overlayStores}>
            <ReloadSessionContext value={loadSession}>
              <SessionContext value={session}>
                <SessionRoot key={session.repository.generationId} {...shellProps} />
              </SessionContext>
            </ReloadSessionContext>
          </OverlayContext>
        )}
        {failure && (
          <AppearanceProvider settings={DEFAULT_SETTINGS} deviceLocale={services.deviceLocale}>
            <FailureScreen
              failure={failure}
              splashScreen={services.splashScreen}
              onRetry={loadSession}
            />
          </AppearanceProvider>
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
