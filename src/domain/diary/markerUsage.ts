import { type Collection, preferOwnedMarker } from '../collection/collection';
import type { Catalog } from '../entities/catalog';
import type { DiaryEntry } from '../entities/diaryEntry';
import type { Marker } from '../entities/marker';

export const MOST_USED_COUNT = 5;

export interface MarkerUse {
  marker: Marker;
  artworkCount: number;
}

export interface MarkerUsage {
  /** Up to MOST_USED_COUNT inks, by descending artworkCount. */
  mostUsed: MarkerUse[];
  /** The owned inks that no entry lists. */
  neverUsed: Marker[];
}

/** Counts an ink once per entry, whichever series it came from. Unknown marker ids are skipped. */
function countUsesByInkId(
  entries: readonly DiaryEntry[],
  catalog: Catalog,
): Map<string, MarkerUse> {
  const usesByInkId = new Map<string, MarkerUse>();
  for (const { markerIds } of entries) {
    const countedInkIds = new Set<string>();
    for (const markerId of markerIds) {
      const marker = catalog.markersById.get(markerId);
      if (marker && !countedInkIds.has(marker.inkId)) {
        countedInkIds.add(marker.inkId);
        const artworkCount = (usesByInkId.get(marker.inkId)?.artworkCount ?? 0) + 1;
        usesByInkId.set(marker.inkId, { marker, artworkCount });
      }
    }
  }
  return usesByInkId;
}

/** Ties are ordered by inkId, so that the ranking does not depend on the order of the entries. */
function compareUses(first: MarkerUse, second: MarkerUse): number {
  return (
    second.artworkCount - first.artworkCount || (first.marker.inkId < second.marker.inkId ? -1 : 1)
  );
}

export function calculateMarkerUsage(
  entries: readonly DiaryEntry[],
  catalog: Catalog,
  collection: Collection,
): MarkerUsage {
  const usesByInkId = countUsesByInkId(entries, catalog);
  return {
    mostUsed: [...usesByInkId.values()]
      .sort(compareUses)
      .slice(0, MOST_USED_COUNT)
      .map(use => ({ ...use, marker: preferOwnedMarker(collection, use.marker) })),
    neverUsed: collection.inks.filter(({ inkId }) => !usesByInkId.has(inkId)),
  };
}
