import { normalizeCode } from '../common/text';
import { COLOR_FAMILIES, type Marker } from '../entities/marker';
import type { SortOrder } from '../entities/settings';

/** Width in degrees of the hue bands within a family. Each band runs from light to dark. */
const HUE_BAND_WIDTH = 24;

function getHueKey({ family, lch }: Marker): number {
  // Pink spans 0°, so its hues below 180° follow those above.
  const hue = family === 'pink' && lch.h < 180 ? lch.h + 360 : lch.h;
  const bandIndex = family === 'grey' || family === 'brown' ? 0 : Math.floor(hue / HUE_BAND_WIDTH);
  return COLOR_FAMILIES.indexOf(family) * 1e5 + bandIndex * 1e3 - lch.l;
}

/** Orders by brand, then by code with digit runs compared as numbers (B000, B00, B02, B12). */
function getCodeKey({ brandId, code }: Marker): string {
  const paddedCode = normalizeCode(code).replace(
    /\d+/g,
    digits => `${digits.padStart(6, '0')}${9 - digits.length}`,
  );
  return `${brandId} ${paddedCode}`;
}

function getLightnessKey({ lab }: Marker): number {
  return -lab.l;
}

const SORT_KEY_GETTERS: Record<SortOrder, (marker: Marker) => number | string> = {
  hue: getHueKey,
  code: getCodeKey,
  lightness: getLightnessKey,
};

/** Returns a sorted copy. 'hue' keeps families together, and 'code' keeps brands together. */
export function sortMarkers(markers: readonly Marker[], sortOrder: SortOrder): Marker[] {
  const getSortKey = SORT_KEY_GETTERS[sortOrder];
  return markers
    .map(marker => ({ marker, key: getSortKey(marker) }))
    .sort((first, second) => (first.key < second.key ? -1 : first.key > second.key ? 1 : 0))
    .map(({ marker }) => marker);
}
