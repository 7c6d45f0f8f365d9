import type { AiPayload } from '../ai/aiPayload';
import type { AiProvider } from '../entities/settings';

export interface HostedDestination {
  mode: 'key';
  provider: AiProvider;
  apiKey: string;
}

export type AiDestination = HostedDestination | { mode: 'device' };

export interface AiClient {
  /** Resolves to `#RRGGBB` colours by descending importance. Rejects with an AiError, and when `signal` aborts. */
  suggestColors(
    payload: AiPayload,
    destination: AiDestination,
    signal: AbortSignal,
  ): Promise<string[]>;
}

export const MODEL_STATUSES = ['unsupported', 'downloadable', 'downloading', 'available'] as const;
export type ModelStatus = (typeof MODEL_STATUSES)[number];

/** The phone's system model. Each method initializes ML Kit, so call none while AI is disabled. */
export interface OnDeviceModel {
  /** Whether this operating system can have the model. getStatus answers for this phone. */
  isPlatformSupported: boolean;
  getStatus(): Promise<ModelStatus>;
  /** Starts the download or joins a running one. `share` is 0–1. Rejects with an AiError. */
  downloadModel(onProgress: (share: number) => void): Promise<void>;
  /** Rejects with an AiError, and when `signal` aborts. */
  generateText(prompt: string, signal: AbortSignal): Promise<string>;
}
