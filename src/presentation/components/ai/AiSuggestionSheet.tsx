import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Sheet } from '../common/Sheet';
import { ApiKeySheet } from './ApiKeySheet';
import { FailedSuggestion } from './FailedSuggestion';
import { PendingSuggestion } from './PendingSuggestion';
import type { AiSuggestion } from './useAiSuggestion';

interface AiSuggestionSheetProps {
  suggestion: AiSuggestion;
}

/** Covers the editor while a request is pending or has failed. */
export function AiSuggestionSheet({
  suggestion: { request, startRequest, closeRequest },
}: AiSuggestionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { aiProvider } = useSettings();
  const [isEnteringKey, setIsEnteringKey] = useState(false);

  function openSettings(): void {
    closeRequest();
    navigation.navigate('Settings');
  }

  function retryWithNewKey(): void {
    setIsEnteringKey(false);
    startRequest();
  }

  if (!request) {
    return null;
  }
  if (isEnteringKey) {
    return (
      <ApiKeySheet
        provider={aiProvider}
        hasSavedKey={request.failure === 'keyRejected'}
        onSaved={retryWithNewKey}
        onClose={() => setIsEnteringKey(false)}
      />
    );
  }
  return (
    <Sheet title={t('palettes.sources.ai')} onClose={closeRequest}>
      {request.failure ? (
        <FailedSuggestion
          failure={request.failure}
          onRetry={startRequest}
          onEnterKey={() => setIsEnteringKey(true)}
          onOpenSettings={openSettings}
          onClose={closeRequest}
        />
      ) : (
        <PendingSuggestion payload={request.payload} onCancel={closeRequest} />
      )}
    </Sheet>
  );
}
