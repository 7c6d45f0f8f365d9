import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { InkLevel, OwnedMarkersById } from '../entities/ownedMarker';

/** An empty list places no restriction. */
export interface MarkerFilter {
  isOwnedOnly: boolean;
  brandIds: readonly string[];
  seriesIds: readonly string[];
  inkLevels: readonly InkLevel[];
}

export const EMPTY_FILTER: MarkerFilter = {
  isOwnedOnly: false,
  brandIds: [],
  seriesIds: [],
  inkLevels: [],
};

export function dependsOnOwnership(filter: MarkerFilter): boolean {
  return filter.isOwnedOnly || filter.inkLevels.length > 0;
}

export function isFilterActive(filter: MarkerFilter): boolean {
  return dependsOnOwnership(filter) || filter.brandIds.length > 0 || filter.seriesIds.length > 0;
}

function isAllowed<Value>(allowedValues: readonly Value[], value: Value): boolean {
  return allowedValues.length === 0 || allowedValues.includes(value);
}

/** Returns the first marker of each ink that passes `filter`, in catalog order. */
export function filterMarkers(
  catalog: Catalog,
  ownedMarkers: OwnedMarkersById,
  filter: MarkerFilter,
): readonly Marker[] {
  if (!isFilterActive(filter)) {
    return catalog.inks;
  }
  const markersByInkId = new Map<string, Marker>();
  for (const marker of catalog.markers) {
    const inkLevel = ownedMarkers.get(marker.id)?.inkLevel;
    const isMatch =
      (inkLevel !== undefined || !filter.isOwnedOnly) &&
      isAllowed(filter.brandIds, marker.brandId) &&
      isAllowed(filter.seriesIds, marker.seriesId) &&
      isAllowed(filter.inkLevels, inkLevel);
    if (isMatch && !markersByInkId.has(marker.inkId)) {
      markersByInkId.set(marker.inkId, marker);
    }
  }
  return [...markersByInkId.values()];
}
