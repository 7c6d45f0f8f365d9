/** Installed by Expo's runtime. UTF-8 is the only supported encoding. */
declare class TextDecoder {
  constructor(encoding?: 'utf-8', options?: { fatal?: boolean });
  decode(bytes: Uint8Array): string;
}
