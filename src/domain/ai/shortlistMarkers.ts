import { createMarkerColor, isGreyColor } from '../catalog/colorFamily';
import { groupBy } from '../common/groupBy';
import { selectEvenlySpaced } from '../common/selectEvenlySpaced';
import type { ColorFamily } from '../entities/marker';
import type { AiMarker, AiPayload } from './aiPayload';

/** Keeps the prompt and the reply within 4,000 tokens, even at one token per character. */
const MAX_MARKER_COUNT = 80;
/** An equal share for each of the ten families that have a colour. */
const MAX_MARKER_COUNT_PER_FAMILY = 8;

function getFamily({ hex }: AiMarker): ColorFamily {
  return createMarkerColor(hex, isGreyColor(hex), 'color').family;
}

/** Fits `payload` into the on-device model's token limit, with every colour family represented. */
export function shortlistMarkers(payload: AiPayload): AiPayload {
  if (payload.ownedMarkers.length <= MAX_MARKER_COUNT) {
    return payload;
  }
  const markersByFamily = groupBy(payload.ownedMarkers, getFamily);
  return {
    ...payload,
    ownedMarkers: [...markersByFamily.values()].flatMap(markers =>
      selectEvenlySpaced(markers, MAX_MARKER_COUNT_PER_FAMILY),
    ),
  };
}
