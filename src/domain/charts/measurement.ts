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
const PAPER_HEX = '#FFFFFF';

function calculateHexDeltaE(firstHex: string, secondHex: string): number {
  return calculateDeltaE(convertHexToLab(firstHex), convertHexToLab(secondHex));
}

/** Judges the paper-corrected colour `hex` as a replacement for `referenceHex`. */
export function assessMeasurement(hex: string, referenceHex: string): Measurement {
  const deltaE = calculateHexDeltaE(referenceHex, hex);
  if (calculateHexDeltaE(PAPER_HEX, hex) <= EMPTY_MAX_DELTA_E) {
    return { hex, deltaE, status: 'empty' };
  }
  return { hex, deltaE, status: deltaE <= PLAUSIBLE_MAX_DELTA_E ? 'plausible' : 'largeChange' };
}

/**
 * Unlike a swatch that the user has tapped, a chart box may hold no ink at all. So an off-white box
 * also counts as empty, unless it is nearer to its marker's colour than to the paper.
 */
export function isEmptyBox({ hex, deltaE, status }: Measurement): boolean {
  return (
    status === 'empty' ||
    calculateHexDeltaE(PAPER_HEX, hex) < Math.min(deltaE, PAPER_NOISE_MAX_DELTA_E)
  );
}
