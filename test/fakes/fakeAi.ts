import { AiError } from '../../src/domain/ai/aiError';

export const SUGGESTED_HEXES = ['#1B7A43', '#F7E04A', '#9A86BD', '#F08A3C', '#3FB6C4'];

/** Resolves to SUGGESTED_HEXES unless the next request is set to fail or to stay pending. */
export function createFakeAiClient() {
  const suggestColors = jest.fn(async () => SUGGESTED_HEXES);
  return {
    suggestColors,
    failNextRequest: failure => suggestColors.mockRejectedValueOnce(new AiError(failure)),
    /** The next request ends only when it is cancelled or times out. */
    suspendNextRequest: () =>
      suggestColors.mockImplementationOnce(
        (_payload, _destination, signal) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      ),
  };
}

/** Without an `initialStatus`, the platform has no on-device model. */
export function createFakeOnDeviceModel(initialStatus?) {
  let status = initialStatus ?? 'unsupported';
  return {
    isPlatformSupported: initialStatus !== undefined,
    getStatus: jest.fn(async () => status),
    downloadModel: jest.fn(async () => {
      status = 'available';
    }),
    generateText: jest.fn(async () => SUGGESTED_HEXES.join(' ')),
  };
}
