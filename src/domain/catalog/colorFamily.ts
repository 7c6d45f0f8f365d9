import { convertHexToLab } from '../color/lab';
import { convertLabToLch, type Lch } from '../color/lch';
import type { ColorFamily, MarkerColor, MarkerKind } from '../entities/marker';

/** Chooses between pink, red and brown for hues from 5° to 48°. */
function getRedSectorFamily({ l, c, h }: Lch): ColorFamily {
  if (l >= 72) {
    return h < 40 ? 'pink' : 'orange';
  }
  if (h < 18 && l >= 50) {
    return 'pink';
  }
  // The chroma needed to read as red rises from 15 at crimson hues to 45 at orange-red hues.
  return c < Math.max(15, h - 3) ? 'brown' : 'red';
}

/** Chooses between orange, yellow, brown and olive green for hues from 48° to 106°. */
function getYellowSectorFamily({ l, c, h }: Lch): ColorFamily {
  const isMuted = l < 52 || (l < 60 && c < 66) || (l < 70 && c < 46) || (l < 80 && c < 32);
  if (isMuted) {
    return h < 94 ? 'brown' : 'green';
  }
  return h < 78 ? 'orange' : 'yellow';
}

function getColorFamily(lch: Lch, isGrey: boolean, kind: MarkerKind): ColorFamily {
  const { l, h } = lch;
  if (kind === 'blender') {
    return 'colorless';
  }
  if (isGrey) {
    return 'grey';
  }
  if (h < 5 || h >= (l < 55 ? 342 : 328)) {
    return 'pink';
  }
  if (h < 48) {
    return getRedSectorFamily(lch);
  }
  if (h < 106) {
    return getYellowSectorFamily(lch);
  }
  if (h < 175) {
    return 'green';
  }
  if (h < 222) {
    return 'teal';
  }
  // CIELAB hue bends towards violet as blue gets darker.
  return h < (l < 50 ? 294 : 284) ? 'blue' : 'violet';
}

/** Decides `isGrey` for colours that the catalog does not classify. */
export function isGreyColor(hex: string): boolean {
  const { l, c } = convertLabToLch(convertHexToLab(hex));
  return c < (l >= 85 ? 4 : 8);
}

export function createMarkerColor(hex: string, isGrey: boolean, kind: MarkerKind): MarkerColor {
  const lab = convertHexToLab(hex);
  const lch = convertLabToLch(lab);
  return { hex, lab, lch, family: getColorFamily(lch, isGrey, kind) };
}
