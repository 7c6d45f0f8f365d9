import type { TFunction } from 'i18next';
import { isUnknownMarker } from '../../../domain/catalog/resolveMarker';
import type { Marker } from '../../../domain/entities/marker';

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Ohuhu Honolulu". */
export function formatBrandAndSeries({ brandName, seriesName }: Marker): string {
  return `${brandName} ${seriesName}`.trim();
}

export function getMarkerName(t: TFunction, marker: Marker): string {
  return isUnknownMarker(marker) ? t('markers.unknown') : marker.name;
}

/** "R210 Deep Blush, Ohuhu", followed by any `states`. It is the name that screen readers announce. */
export function describeMarker(
  t: TFunction,
  marker: Marker,
  ...states: (string | false | undefined)[]
): string {
  return [`${marker.code} ${getMarkerName(t, marker)}`.trim(), marker.brandName, ...states]
    .filter(Boolean)
    .join(', ');
}
