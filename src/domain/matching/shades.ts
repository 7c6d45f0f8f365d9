import { isSameGreyScale } from '../catalog/greyScale';
import { selectPreferred } from '../common/selectPreferred';
import { hasColor, type Marker } from '../entities/marker';
import { createColorIndex, findNearestMarkers } from './colorIndex';
import { isSameHueFamily } from './hueFamily';

export type ShadeDirection = 'lighter' | 'darker';

const MAX_HUE_DISTANCE = 20;
/** The smallest L* step that reads as a different shade on paper. */
const VISIBLE_LIGHTNESS_STEP = 5;

/** Returns the candidate nearest to `base` among those of its hue family that lie in `direction`. */
export function findShade(
  base: Marker,
  candidates: readonly Marker[],
  direction: ShadeDirection,
): Marker | undefined {
  function getLightnessStep(marker: Marker): number {
    return direction === 'lighter' ? marker.lab.l - base.lab.l : base.lab.l - marker.lab.l;
  }

  let shades = candidates.filter(
    marker =>
      hasColor(marker) &&
      getLightnessStep(marker) > 0 &&
      isSameHueFamily(base, marker, MAX_HUE_DISTANCE),
  );
  shades = selectPreferred(shades, marker => getLightnessStep(marker) >= VISIBLE_LIGHTNESS_STEP);
  shades = selectPreferred(shades, marker => isSameGreyScale(base, marker));
  return findNearestMarkers(createColorIndex(shades), base.lab, 1)[0]?.marker;
}
