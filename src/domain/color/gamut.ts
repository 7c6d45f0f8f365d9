import { convertLabToLinearRgb } from './lab';
import { convertLchToLab, type Lch } from './lch';

const CHROMA_TOLERANCE = 1;

function isInGamut(lch: Lch): boolean {
  const { r, g, b } = convertLabToLinearRgb(convertLchToLab(lch));
  return Math.min(r, g, b) >= 0 && Math.max(r, g, b) <= 1;
}

/** Returns the highest chroma, at most `c`, that sRGB has at lightness `l` and hue `h`. */
export function limitChromaToGamut({ l, c, h }: Lch): number {
  let low = isInGamut({ l, c, h }) ? c : 0;
  let high = c;
  while (high - low > CHROMA_TOLERANCE) {
    const middle = (low + high) / 2;
    if (isInGamut({ l, c: middle, h })) {
      low = middle;
    } else {
      high = middle;
    }
  }
  return low;
}
