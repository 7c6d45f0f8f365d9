import { createMarkerColor, isGreyColor } from '../catalog/colorFamily';
import { convertHexToLab } from '../color/lab';
import { convertLabToLch } from '../color/lch';
import { groupBy } from '../common/groupBy';
import type { ColorFamily } from '../entities/marker';
import type { AiMarker, AiPayload } from './aiPayload';

/** Keeps the prompt and the reply within 4,000 tokens, even at one token per character. */
const MAX_MARKER_COUNT = 80;
/** An equal share for each of the ten families that have a colour. */
const MAX_MARKER_COUNT_PER_FAMILY = 8;

function getFamily({ hex }: AiMarker): ColorFamily {
  return createMarkerColor(hex, isGreyColor(convertLabToLch(convertHexToLab(hex))), 'color').family;
}

function selectEvenlySpaced(markers: readonly AiMarker[]): AiMarker[] {
  const length = Math.min(markers.length, MAX_MARKER_COUNT_PER_FAMILY);
  const step = markers.length / length;
  return Array.from({ length }, (_, index) => markers[Math.floor(index * step)]);
}

/** Fits `payload` into the on-device model's token limit, with every colour family represented. */
export function shortlistMarkers(payload: AiPayload): AiPayload {
  if (payload.ownedMarkers.length <= MAX_MARKER_COUNT) {
    return payload;
  }
  const markersByFamily = groupBy(payload.ownedMarkers, getFamily);
  return { ...payload, ownedMarkers: [...markersByFamily.values()].flatMap(selectEvenlySpaced) };
}
