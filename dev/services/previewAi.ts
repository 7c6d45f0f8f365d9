// The preview passes the query parameters aiFailure and aiModel to these stand-ins.
import { AI_FAILURES, AiError } from '../../src/domain/ai/aiError';
import { MAX_PALETTE_COLOR_COUNT } from '../../src/domain/entities/limits';
import { sampleItems } from '../../src/domain/ideas/sampleItems';
import { type AiClient, MODEL_STATUSES, type OnDeviceModel } from '../../src/domain/ports/ai';

const REPLY_DELAY_MS = 2000;
const DOWNLOAD_STEP_COUNT = 10;
const DOWNLOAD_STEP_MS = 300;

function waitForDelay(milliseconds: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, milliseconds));
}

/** Uses no network. It suggests random owned colours, or fails when `failureName` is an AiFailure. */
export function createPreviewAiClient(failureName: string | null): AiClient {
  const failure = AI_FAILURES.find(name => name === failureName);
  let requestCount = 0;
  return {
    async suggestColors({ ownedMarkers }) {
      await waitForDelay(REPLY_DELAY_MS);
      if (failure) {
        throw new AiError(failure);
      }
      requestCount += 1;
      return sampleItems(ownedMarkers, MAX_PALETTE_COLOR_COUNT, requestCount).map(({ hex }) => hex);
    },
  };
}

/** Acts as an Android phone when `statusName` is a ModelStatus, and as an iPhone otherwise. */
export function createPreviewOnDeviceModel(statusName: string | null): OnDeviceModel {
  let status = MODEL_STATUSES.find(name => name === statusName);
  return {
    isPlatformSupported: status !== undefined,
    getStatus: async () => status ?? 'unsupported',
    async downloadModel(onProgress) {
      for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
        await waitForDelay(DOWNLOAD_STEP_MS);
        onProgress(step / DOWNLOAD_STEP_COUNT);
      }
      status = 'available';
    },
    // The preview's AiClient answers for every destination.
    generateText: () => Promise.reject(new AiError('modelUnavailable')),
  };
}
