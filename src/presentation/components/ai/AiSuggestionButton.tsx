import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import type { PaletteEditorState } from '../palettes/usePaletteEditor';
import { ApiKeySheet } from './ApiKeySheet';
import { FailedSuggestion } from './FailedSuggestion';
import { PendingSuggestion } from './PendingSuggestion';
import { useAiSuggestion } from './useAiSuggestion';

interface AiSuggestionButtonProps {
  editor: PaletteEditorState;
}

/** Renders nothing while AI is disabled. */
export function AiSuggestionButton({ editor }: AiSuggestionButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { aiEnabled, aiProvider } = useSettings();
  const { request, startRequest, closeRequest } = useAiSuggestion(editor);
  const [isKeySheetOpen, setIsKeySheetOpen] = useState(false);
  if (!aiEnabled) {
    return null;
  }

  function openSettings(): void {
    closeRequest();
    navigation.navigate('Settings');
  }

  function retryWithNewKey(): void {
    setIsKeySheetOpen(false);
    startRequest();
  }

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon={Sparkles}
        label={t('ai.suggestion.button')}
        isDisabled={editor.regenerationBlocker !== undefined}
        onPress={startRequest}
      />
      {request && !isKeySheetOpen && (
        <Sheet title={t('palettes.sources.ai')} onClose={closeRequest}>
          {request.failure ? (
            <FailedSuggestion
              failure={request.failure}
              onRetry={startRequest}
              onEnterKey={() => setIsKeySheetOpen(true)}
              onOpenSettings={openSettings}
              onClose={closeRequest}
            />
          ) : (
            <PendingSuggestion payload={request.payload} onCancel={closeRequest} />
          )}
        </Sheet>
      )}
      {isKeySheetOpen && (
        <ApiKeySheet
          provider={aiProvider}
          hasSavedKey={request?.failure === 'keyRejected'}
          onSaved={retryWithNewKey}
          onClose={() => setIsKeySheetOpen(false)}
        />
      )}
    </>
  );
}
