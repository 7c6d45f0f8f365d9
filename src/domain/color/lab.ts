import { calculateLuminance, convertHexToLinearRgb, convertLinearRgbToHex, type Rgb } from './srgb';

/** CIELAB under D65. `l` is 0–100; `a` and `b` are about −110 to 100 within sRGB. */
export interface Lab {
  l: number;
  a: number;
  b: number;
}

const WHITE_X = 0.3127 / 0.329;
const WHITE_Z = (1 - 0.3127 - 0.329) / 0.329;
const EPSILON = 216 / 24389;
const KAPPA = 24389 / 27;

function compressRatio(ratio: number): number {
  return ratio > EPSILON ? Math.cbrt(ratio) : (KAPPA * ratio + 16) / 116;
}

function expandRatio(compressed: number): number {
  const cube = compressed * compressed * compressed;
  return cube > EPSILON ? cube : (116 * compressed - 16) / KAPPA;
}

export function convertLinearRgbToLab(linearRgb: Rgb): Lab {
  const { r, g, b } = linearRgb;
  const fx = compressRatio((0.4123907993 * r + 0.3575843394 * g + 0.1804807884 * b) / WHITE_X);
  const fy = compressRatio(calculateLuminance(linearRgb));
  const fz = compressRatio((0.0193308187 * r + 0.1191947798 * g + 0.9505321522 * b) / WHITE_Z);
  // Rounding errors would otherwise give a neutral colour an arbitrary hue.
  const isNeutral = r === g && g === b;
  return {
    l: 116 * fy - 16,
    a: isNeutral ? 0 : 500 * (fx - fy),
    b: isNeutral ? 0 : 200 * (fy - fz),
  };
}

/** The result can lie outside 0–1 for colours outside the sRGB gamut. */
export function convertLabToLinearRgb({ l, a, b }: Lab): Rgb {
  const fy = (l + 16) / 116;
  const x = expandRatio(fy + a / 500) * WHITE_X;
  const y = expandRatio(fy);
  const z = expandRatio(fy - b / 200) * WHITE_Z;
  return {
    r: 3.2409699419 * x - 1.5373831776 * y - 0.4986107603 * z,
    g: -0.9692436363 * x + 1.8759675015 * y + 0.0415550574 * z,
    b: 0.0556300797 * x - 0.2039769589 * y + 1.0569715142 * z,
  };
}

export function convertHexToLab(hex: string): Lab {
  return convertLinearRgbToLab(convertHexToLinearRgb(hex));
}

/** Colours outside the sRGB gamut are clamped per channel. */
export function convertLabToHex(lab: Lab): string {
  return convertLinearRgbToHex(convertLabToLinearRgb(lab));
}

export function averageLabs(first: Lab, second: Lab): Lab {
  return { l: (first.l + second.l) / 2, a: (first.a + second.a) / 2, b: (first.b + second.b) / 2 };
}
