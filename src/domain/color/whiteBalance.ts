import { calculateLuminance, LINEAR_BY_BYTE, type Rgb } from './srgb';

export type PaperQuality = 'usable' | 'clipped' | 'tooDark';

/** A channel at or above this level may have been brighter than the sensor could record. */
const CLIPPED_LEVEL = LINEAR_BY_BYTE[254];
/** Below these levels, dividing by the paper mostly amplifies noise. */
const MIN_PAPER_LUMINANCE = 0.1;
const MIN_PAPER_CHANNEL = 0.02;

/** Judges whether a sample of white paper, in linear RGB, can serve as the white reference. */
export function getPaperQuality(paperRgb: Rgb): PaperQuality {
  const { r, g, b } = paperRgb;
  if (calculateLuminance(paperRgb) < MIN_PAPER_LUMINANCE || Math.min(r, g, b) < MIN_PAPER_CHANNEL) {
    return 'tooDark';
  }
  return Math.max(r, g, b) >= CLIPPED_LEVEL ? 'clipped' : 'usable';
}

/** Divides each linear channel by the paper's, so that the paper becomes white. Results are at most 1. */
export function correctLighting(linearRgb: Rgb, paperRgb: Rgb): Rgb {
  return {
    r: Math.min(1, linearRgb.r / paperRgb.r),
    g: Math.min(1, linearRgb.g / paperRgb.g),
    b: Math.min(1, linearRgb.b / paperRgb.b),
  };
}
