import { sortMarkers } from '../catalog/sortMarkers';
import type { Collection } from '../collection/collection';
import type { Marker } from '../entities/marker';
import type { InkLevel, OwnedMarkersById } from '../entities/ownedMarker';

export interface Refill {
  marker: Marker;
  inkLevel: InkLevel;
  refillNote?: string;
}

const REFILL_INK_LEVELS = ['dry', 'low'] as const;

/** Returns the dried-out markers, then those that are running out, each by brand and code. */
export function listRefills(collection: Collection, ownedMarkers: OwnedMarkersById): Refill[] {
  const markers = [...collection.markers, ...collection.unknownMarkers];
  return REFILL_INK_LEVELS.flatMap(inkLevel => {
    const levelMarkers = markers.filter(({ id }) => ownedMarkers.get(id)?.inkLevel === inkLevel);
    return sortMarkers(levelMarkers, 'code').map(marker => ({
      marker,
      inkLevel,
      refillNote: ownedMarkers.get(marker.id)?.refillNote,
    }));
  });
}
