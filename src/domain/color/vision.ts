import { calculateDeltaE } from './deltaE';
import { convertHexToLab } from './lab';
import {
  calculateLuminance,
  convertHexToLinearRgb,
  convertLinearRgbToHex,
  type Matrix3,
  transformRgb,
} from './srgb';

export const VISION_DEFICIENCIES = [
  'protanopia',
  'deuteranopia',
  'tritanopia',
  'achromatopsia',
] as const;
export type VisionDeficiency = (typeof VISION_DEFICIENCIES)[number];

/** 'grey' keeps L* only. L* is a function of luminance, so it gives the same colours as achromatopsia. */
export type VisionMode = 'normal' | 'grey' | VisionDeficiency;

const MIN_DISTINGUISHABLE_DELTA_E = 5;

/** For linear sRGB, from Machado, Oliveira and Fernandes (2009) at severity 1.0. */
const DICHROMACY_MATRICES: Record<Exclude<VisionDeficiency, 'achromatopsia'>, Matrix3> = {
  protanopia: [
    [0.152286, 1.052583, -0.204868],
    [0.114503, 0.786281, 0.099216],
    [-0.003882, -0.048116, 1.051998],
  ],
  deuteranopia: [
    [0.367322, 0.860646, -0.227968],
    [0.280085, 0.672501, 0.047413],
    [-0.01182, 0.04294, 0.968881],
  ],
  tritanopia: [
    [1.255528, -0.076749, -0.178779],
    [-0.078411, 0.930809, 0.147602],
    [0.004733, 0.691367, 0.3039],
  ],
};

/** Returns `hex` (`#RRGGBB`) as it appears in `visionMode`. */
export function simulateVision(hex: string, visionMode: VisionMode): string {
  if (visionMode === 'normal') {
    return hex;
  }
  const linearRgb = convertHexToLinearRgb(hex);
  if (visionMode === 'grey' || visionMode === 'achromatopsia') {
    const luminance = calculateLuminance(linearRgb);
    return convertLinearRgbToHex({ r: luminance, g: luminance, b: luminance });
  }
  return convertLinearRgbToHex(transformRgb(DICHROMACY_MATRICES[visionMode], linearRgb));
}

export function areColorsDistinguishable(
  firstHex: string,
  secondHex: string,
  visionMode: VisionMode,
): boolean {
  const firstLab = convertHexToLab(simulateVision(firstHex, visionMode));
  const secondLab = convertHexToLab(simulateVision(secondHex, visionMode));
  return calculateDeltaE(firstLab, secondLab) >= MIN_DISTINGUISHABLE_DELTA_E;
}
