import { selectEvenlySpaced } from '../common/selectEvenlySpaced';
import type { Marker } from '../entities/marker';
import { sortMarkers } from './sortMarkers';

const SIGNATURE_MARKER_COUNT = 6;
const MIN_SIGNATURE_CHROMA = 35;

/** Returns a few saturated markers across the spectrum, as a thumbnail of a brand. */
export function selectSignatureMarkers(markers: readonly Marker[]): Marker[] {
  return selectSpectrumMarkers(
    markers.filter(marker => marker.lch.c >= MIN_SIGNATURE_CHROMA),
    SIGNATURE_MARKER_COUNT,
  );
}

/** Returns up to `maxCount` markers, evenly spaced through `markers` in hue order. */
export function selectSpectrumMarkers(markers: readonly Marker[], maxCount: number): Marker[] {
  return selectEvenlySpaced(sortMarkers(markers, 'hue'), maxCount);
}
