import type { Lab } from './lab';

/** Cylindrical CIELAB. `l` is 0–100, `c` is at least 0, `h` is in degrees, 0–360. */
export interface Lch {
  l: number;
  c: number;
  h: number;
}

const RADIANS_PER_DEGREE = Math.PI / 180;

export function convertLabToLch({ l, a, b }: Lab): Lch {
  const hue = Math.atan2(b, a) / RADIANS_PER_DEGREE;
  return { l, c: Math.sqrt(a * a + b * b), h: hue < 0 ? hue + 360 : hue };
}

/** `h` may lie outside 0–360. */
export function convertLchToLab({ l, c, h }: Lch): Lab {
  return { l, a: c * Math.cos(h * RADIANS_PER_DEGREE), b: c * Math.sin(h * RADIANS_PER_DEGREE) };
}

/** Keeps L* and C*, so the result can lie outside the sRGB gamut. */
export function rotateHue(lab: Lab, degrees: number): Lab {
  const { l, c, h } = convertLabToLch(lab);
  return convertLchToLab({ l, c, h: h + degrees });
}

/** Returns the shorter angle between two hues, 0–180 degrees. */
export function calculateHueDistance(firstHue: number, secondHue: number): number {
  const distance = Math.abs(firstHue - secondHue) % 360;
  return distance > 180 ? 360 - distance : distance;
}
