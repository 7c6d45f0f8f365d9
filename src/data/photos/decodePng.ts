import { decode } from 'fast-png';
import type { PixelImage } from '../../domain/color/pixelImage';
import { readSrgbMatrix } from './iccProfile';

/** Decodes a PNG as the image encoder writes it: 8 or 16 bits, grey or RGB, with or without alpha. */
export function decodePng(bytes: Uint8Array): PixelImage {
  const { width, height, data, depth, channels, palette, iccEmbeddedProfile } = decode(bytes);
  if (palette || depth < 8) {
    throw new Error(`Unsupported PNG layout: depth ${depth}, indexed ${Boolean(palette)}`);
  }
  return {
    width,
    height,
    data,
    channelCount: channels,
    maxValue: 2 ** depth - 1,
    srgbMatrix: iccEmbeddedProfile && readSrgbMatrix(iccEmbeddedProfile.profile),
  };
}
