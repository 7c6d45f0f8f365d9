import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AiFailure } from '../../../domain/ai/aiError';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';

interface FailedSuggestionProps {
  failure: AiFailure;
  onRetry: () => void;
  onEnterKey: () => void;
  onOpenSettings: () => void;
  onClose: () => void;
}

/** The content of the suggestion sheet after a failure: its cause and the next step. */
export function FailedSuggestion({
  failure,
  onRetry,
  onEnterKey,
  onOpenSettings,
  onClose,
}: FailedSuggestionProps): ReactElement {
  const { t } = useTranslation();

  function getNextStep(): { label: string; onPress: () => void } {
    switch (failure) {
      case 'missingKey':
      case 'keyRejected':
        return { label: t('ai.suggestion.enterKey'), onPress: onEnterKey };
      case 'unsupportedRegion':
      case 'modelNotFound':
      case 'modelUnavailable':
        return { label: t('ai.suggestion.openSettings'), onPress: onOpenSettings };
      default:
        return { label: t('common.retry'), onPress: onRetry };
    }
  }

  return (
    <>
      <ScrollContent paddingBottom="xs">
        <Notice
          tone={failure === 'offline' || failure === 'missingKey' ? 'warning' : 'error'}
          title={t(`ai.failures.${failure}`)}
          message={t('ai.suggestion.unchanged')}
        />
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={onClose} />
        <Button flex={2} {...getNextStep()} />
      </Footer>
    </>
  );
}
