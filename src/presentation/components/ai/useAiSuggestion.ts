import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { requestSuggestion } from '../../../data/ai/requestSuggestion';
import type { AiFailure } from '../../../domain/ai/aiError';
import { type AiPayload, createAiPayload } from '../../../domain/ai/aiPayload';
import { applySuggestion } from '../../../domain/ai/applySuggestion';
import { useSettings } from '../../hooks/useSettings';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useServices } from '../../store/contexts';
import { usePaletteContext } from '../palettes/usePaletteContext';
import type { PaletteEditorState } from '../palettes/usePaletteEditor';

export interface SuggestionRequest {
  payload: AiPayload;
  /** Undefined while the request is pending. */
  failure?: AiFailure;
}

export interface AiSuggestion {
  request?: SuggestionRequest;
  /** False when no colour could change. The editor's notice gives the reason. */
  canStartRequest: boolean;
  startRequest(): void;
  /** Cancels a pending request, or dismisses a failed one. */
  closeRequest(): void;
}

/** The reply is applied to the palette as it was at the start, so block editing while `request` is set. */
export function useAiSuggestion({
  palette,
  regenerationBlocker,
  applyEdit,
}: PaletteEditorState): AiSuggestion {
  const { t } = useTranslation();
  const services = useServices();
  const settings = useSettings();
  const context = usePaletteContext();
  const { dismissMessage } = useSnackbar();
  const [request, setRequest] = useState<SuggestionRequest>();
  const controller = useRef<AbortController>(undefined);

  useEffect(() => () => controller.current?.abort(), []);

  async function startRequest(): Promise<void> {
    // An Undo must not change the palette or the collection while the request is pending.
    dismissMessage();
    controller.current?.abort();
    controller.current = new AbortController();
    const payload = createAiPayload(palette, context);
    setRequest({ payload });

    const result = await requestSuggestion(services, settings, payload, controller.current.signal);
    if (result.status === 'suggested') {
      setRequest(undefined);
      applyEdit(applySuggestion(palette, result.hexes, context));
      AccessibilityInfo.announceForAccessibility(t('ai.suggestion.applied'));
    } else if (result.status === 'failed') {
      setRequest({ payload, failure: result.failure });
    }
  }

  function closeRequest(): void {
    controller.current?.abort();
    setRequest(undefined);
  }

  return { request, canStartRequest: !regenerationBlocker, startRequest, closeRequest };
}
