import { AI_FAILURES, AiError } from '../../domain/ai/aiError';
import { MODEL_STATUSES, type OnDeviceModel } from '../../domain/ports/ai';
import type { Spec } from './specs/NativeOnDeviceModelAndroid';

const UNSUPPORTED_MODEL: OnDeviceModel = {
  isPlatformSupported: false,
  getStatus: async () => 'unsupported',
  downloadModel: () => Promise.reject(new AiError('modelUnavailable')),
  generateText: () => Promise.reject(new AiError('modelUnavailable')),
};

function throwAiError({ code }: { code?: string }): never {
  throw new AiError(AI_FAILURES.find(failure => failure === code) ?? 'unexpected');
}

/** `nativeModule` is null on iOS. */
export function createOnDeviceModel(nativeModule: Spec | null): OnDeviceModel {
  if (!nativeModule) {
    return UNSUPPORTED_MODEL;
  }
  return {
    isPlatformSupported: true,
    async getStatus() {
      // The check throws on some phones without AICore.
      const nativeStatus = await nativeModule.getStatus().catch(() => undefined);
      return MODEL_STATUSES.find(status => status === nativeStatus) ?? 'unsupported';
    },
    downloadModel(onProgress) {
      const subscription = nativeModule.onDownloadProgress(({ downloadedBytes, totalBytes }) => {
        if (totalBytes > 0) {
          onProgress(Math.min(downloadedBytes / totalBytes, 1));
        }
      });
      return nativeModule
        .downloadModel()
        .catch(throwAiError)
        .finally(() => subscription.remove());
    },
    async generateText(prompt, signal) {
      if (signal.aborted) {
        throw new Error('signal aborted before generateText');
      }
      const cancelGeneration = (): void => nativeModule.cancelGeneration();
      signal.addEventListener('abort', cancelGeneration);
      return nativeModule
        .generateText(prompt)
        .catch(throwAiError)
        .finally(() => signal.removeEventListener('abort', cancelGeneration));
    },
  };
}
