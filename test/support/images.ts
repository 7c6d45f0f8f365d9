import { encode } from 'fast-png';
import { convertHexToLinearRgb, convertLinearRgbToHex } from '../../src/domain/color/srgb';

/** Encodes an 8-bit RGB PNG. `getHex(column, row)` returns each pixel as `#RRGGBB`. */
export function createPng(width, height, getHex) {
  const data = new Uint8Array(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const value = parseInt(getHex(column, row).slice(1), 16);
      data.set([value >> 16, (value >> 8) & 0xff, value & 0xff], (row * width + column) * 3);
    }
  }
  return encode({ width, height, data, channels: 3 });
}

export function createFlatPng(hex) {
  return createPng(20, 20, () => hex);
}

/** Encodes a square PNG with one vertical stripe per colour. */
export function createStripedPng(hexes) {
  const size = 20 * hexes.length;
  return createPng(size, size, column => hexes[Math.floor(column / 20)]);
}

/** Returns `hex` as a camera records it under a warm lamp. */
export function applyWarmLight(hex) {
  const { r, g, b } = convertHexToLinearRgb(hex);
  return convertLinearRgbToHex({ r: r * 0.8, g: g * 0.5, b: b * 0.2 });
}
