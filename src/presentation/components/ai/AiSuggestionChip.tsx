import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/useSettings';
import { Chip } from '../common/Chip';
import type { AiSuggestion } from './useAiSuggestion';

interface AiSuggestionChipProps {
  suggestion: AiSuggestion;
}

/** Renders nothing while AI is disabled. */
export function AiSuggestionChip({ suggestion }: AiSuggestionChipProps): ReactElement | null {
  const { t } = useTranslation();
  const { aiEnabled } = useSettings();
  if (!aiEnabled) {
    return null;
  }
  return (
    <Chip
      kind="action"
      icon={Sparkles}
      label={t('ai.suggestion.button')}
      isDisabled={!suggestion.canStartRequest}
      onPress={suggestion.startRequest}
    />
  );
}
