import { convertHexToLinearRgb, convertLinearRgbToHex } from '../color/srgb';

/** Estimates the colour of transparent inks layered on white paper by multiplying their channels. */
export function layerInks(...hexes: string[]): string {
  return convertLinearRgbToHex(
    hexes.map(convertHexToLinearRgb).reduce((lower, upper) => ({
      r: lower.r * upper.r,
      g: lower.g * upper.g,
      b: lower.b * upper.b,
    })),
  );
}
