import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type DownloadProgress = {
  downloadedBytes: number;
  /** 0 when the system has not reported a size. */
  totalBytes: number;
};

/** The `code` of a rejection is an AiFailure. */
export interface Spec extends TurboModule {
  /** Resolves to a ModelStatus. */
  getStatus(): Promise<string>;
  downloadModel(): Promise<void>;
  generateText(prompt: string): Promise<string>;
  /** Rejects the pending generateText call. */
  cancelGeneration(): void;
  readonly onDownloadProgress: CodegenTypes.EventEmitter<DownloadProgress>;
}

// The suffix "Android" makes codegen skip iOS, where this value is null.
export default TurboModuleRegistry.get<Spec>('OnDeviceModelAndroid');
