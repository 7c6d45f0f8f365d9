import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { SplashScreen } from '../../../domain/ports/system';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScrollContent } from '../common/ScrollContent';

export type AppFailure = 'readFailed' | 'newerVersion' | 'crashed';

interface FailureScreenProps {
  failure: AppFailure;
  splashScreen: SplashScreen;
  onRetry: () => void;
}

/** Replaces the whole app when it cannot start or a screen throws. */
export function FailureScreen({
  failure,
  splashScreen,
  onRetry,
}: FailureScreenProps): ReactElement {
  const { t } = useTranslation();
  useEffect(() => {
    splashScreen.hideSplashScreen();
  }, [splashScreen]);
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState title={t(`app.${failure}.title`)} message={t(`app.${failure}.message`)}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
