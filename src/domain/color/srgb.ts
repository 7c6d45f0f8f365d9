/** Three channels in 0–1. Function and variable names say whether they are linear or gamma-encoded. */
export interface Rgb {
  r: number;
  g: number;
  b: number;
}

export type Vector3 = readonly [number, number, number];

/** A 3×3 matrix in row-major order. */
export type Matrix3 = readonly [Vector3, Vector3, Vector3];

/** Converts a gamma-encoded sRGB channel (0–1) to linear light (0–1). */
export function decodeGamma(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}

/** Converts a linear channel (0–1) to gamma-encoded sRGB (0–1). */
export function encodeGamma(channel: number): number {
  return channel <= 0.0031308 ? channel * 12.92 : 1.055 * channel ** (1 / 2.4) - 0.055;
}

/** Linear light (0–1) for each 8-bit sRGB channel value. */
export const LINEAR_BY_BYTE: readonly number[] = Array.from({ length: 256 }, (_, byte) =>
  decodeGamma(byte / 255),
);

/** Returns `#RRGGBB` for `#rgb` or `#rrggbb` in any case and spacing, otherwise undefined. */
export function parseHex(text: string): string | undefined {
  const hex = text.replace(/\s/g, '').toUpperCase();
  if (/^#[0-9A-F]{3}$/.test(hex)) {
    return hex.replace(/[0-9A-F]/g, '$&$&');
  }
  return /^#[0-9A-F]{6}$/.test(hex) ? hex : undefined;
}

/** `hex` is `#RRGGBB`. */
export function convertHexToLinearRgb(hex: string): Rgb {
  const value = parseInt(hex.slice(1), 16);
  return {
    r: LINEAR_BY_BYTE[value >> 16],
    g: LINEAR_BY_BYTE[(value >> 8) & 0xff],
    b: LINEAR_BY_BYTE[value & 0xff],
  };
}

/** Converts a linear channel to an 8-bit sRGB value, clamping to 0–255. */
function convertLinearToByte(channel: number): number {
  return Math.round(255 * encodeGamma(Math.min(1, Math.max(0, channel))));
}

/** Returns `#RRGGBB`. Channels outside 0–1 are clamped. */
export function convertLinearRgbToHex({ r, g, b }: Rgb): string {
  const value =
    (convertLinearToByte(r) << 16) | (convertLinearToByte(g) << 8) | convertLinearToByte(b);
  return `#${value.toString(16).padStart(6, '0').toUpperCase()}`;
}

/** Multiplies `matrix` by the column vector (r, g, b). */
export function transformRgb(matrix: Matrix3, { r, g, b }: Rgb): Rgb {
  return {
    r: matrix[0][0] * r + matrix[0][1] * g + matrix[0][2] * b,
    g: matrix[1][0] * r + matrix[1][1] * g + matrix[1][2] * b,
    b: matrix[2][0] * r + matrix[2][1] * g + matrix[2][2] * b,
  };
}

/** Returns the relative luminance Y (0–1) of a linear sRGB colour. */
export function calculateLuminance({ r, g, b }: Rgb): number {
  return 0.2126390059 * r + 0.7151686788 * g + 0.0721923153 * b;
}
