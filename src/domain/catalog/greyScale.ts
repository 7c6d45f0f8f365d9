import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import { resolveMarkers } from './resolveMarker';

/** True for two greys of one scale, such as Copic's "W-" or Ohuhu's "CG". */
export function isSameGreyScale(first: Marker, second: Marker): boolean {
  return (
    first.isGrey &&
    second.isGrey &&
    first.brandId === second.brandId &&
    first.code.replace(/\d.*/, '') === second.code.replace(/\d.*/, '')
  );
}

function getGreyLevel({ code }: Marker): number {
  return parseFloat(code.replace(/^\D+/, ''));
}

/** Returns the greys of the series of `first` whose level is above its own and below that of `last`. */
export function listGreysBetween(catalog: Catalog, first: Marker, last: Marker): Marker[] {
  return resolveMarkers(catalog, catalog.seriesById.get(first.seriesId)?.markerIds ?? [])
    .filter(grey => isSameGreyScale(first, grey))
    .filter(
      grey => getGreyLevel(grey) > getGreyLevel(first) && getGreyLevel(grey) < getGreyLevel(last),
    )
    .sort((lower, higher) => getGreyLevel(lower) - getGreyLevel(higher));
}
