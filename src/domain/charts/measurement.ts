import { calculateDeltaE } from '../color/deltaE';
import { convertHexToLab } from '../color/lab';

export interface Measurement {
  /** `#RRGGBB`, corrected for the paper and the lighting. */
  hex: string;
  /** CIEDE2000 difference from the colour that it is compared with. */
  deltaE: number;
  /** 'empty' is bare paper. 'largeChange' suggests another marker's ink or a bad photo. */
  status: 'plausible' | 'largeChange' | 'empty';
}

/** Up to this difference from the paper, a colour cannot be told from it. */
const EMPTY_MAX_DELTA_E = 1.5;
/** Up to this difference, a colour is either a very pale ink or paper with camera noise. */
const PAPER_NOISE_MAX_DELTA_E = 4;
/** About twice the median difference between a maker's chart and its scanned ink. */
const PLAUSIBLE_MAX_DELTA_E = 15;
const PAPER_LAB = convertHexToLab('#FFFFFF');

/** Judges the paper-corrected colour `hex` as a replacement for `referenceHex`. */
export function assessMeasurement(hex: string, referenceHex: string): Measurement {
  const lab = convertHexToLab(hex);
  const deltaE = calculateDeltaE(convertHexToLab(referenceHex), lab);
  const paperDeltaE = calculateDeltaE(PAPER_LAB, lab);
  const isNoisyPaper = paperDeltaE <= PAPER_NOISE_MAX_DELTA_E && paperDeltaE < deltaE;
  if (paperDeltaE <= EMPTY_MAX_DELTA_E || isNoisyPaper) {
    return { hex, deltaE, status: 'empty' };
  }
  return { hex, deltaE, status: deltaE <= PLAUSIBLE_MAX_DELTA_E ? 'plausible' : 'largeChange' };
}
