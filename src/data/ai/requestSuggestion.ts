import { AiError, type AiFailure, getAiFailure } from '../../domain/ai/aiError';
import type { AiPayload } from '../../domain/ai/aiPayload';
import type { Settings } from '../../domain/entities/settings';
import type { AiDestination } from '../../domain/ports/ai';
import type { Services } from '../../domain/ports/services';

type AiServices = Pick<Services, 'aiClient' | 'keychain' | 'networkStatus'>;

export type SuggestionResult =
  | { status: 'suggested'; hexes: string[] }
  | { status: 'failed'; failure: AiFailure }
  | { status: 'cancelled' };

const AI_TIMEOUT_MS = 30_000;

async function resolveDestination(
  { keychain, networkStatus }: AiServices,
  { aiMode, aiProvider }: Settings,
): Promise<AiDestination> {
  if (aiMode === 'device') {
    return { mode: 'device' };
  }
  if (await networkStatus.isOffline()) {
    throw new AiError('offline');
  }
  const apiKey = await keychain.readApiKey(aiProvider);
  if (!apiKey) {
    throw new AiError('missingKey');
  }
  return { mode: 'key', provider: aiProvider, apiKey };
}

/** Asks the model that `settings` select, once and for at most AI_TIMEOUT_MS. The only caller of AiClient. */
export async function requestSuggestion(
  services: AiServices,
  settings: Settings,
  payload: AiPayload,
  cancelSignal: AbortSignal,
): Promise<SuggestionResult> {
  if (!settings.aiEnabled) {
    throw new Error('requestSuggestion requires settings.aiEnabled');
  }
  // axios's own timeout looks like a network error on Android and counts only idle time on iOS.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), AI_TIMEOUT_MS);
  cancelSignal.addEventListener('abort', () => controller.abort());

  try {
    const destination = await resolveDestination(services, settings);
    const hexes = await services.aiClient.suggestColors(payload, destination, controller.signal);
    return cancelSignal.aborted ? { status: 'cancelled' } : { status: 'suggested', hexes };
  } catch (error) {
    const failure = controller.signal.aborted ? 'timeout' : getAiFailure(error);
    return cancelSignal.aborted ? { status: 'cancelled' } : { status: 'failed', failure };
  } finally {
    clearTimeout(timer);
  }
}
