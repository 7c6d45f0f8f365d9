import { calculateHueDistance } from '../color/lch';
import type { Marker } from '../entities/marker';

/** True for two greys, which have no stable hue, and for two colours within `maxHueDistance` degrees. */
export function isSameHueFamily(first: Marker, second: Marker, maxHueDistance: number): boolean {
  if (first.isGrey || second.isGrey) {
    return first.isGrey && second.isGrey;
  }
  return calculateHueDistance(first.lch.h, second.lch.h) <= maxHueDistance;
}
