import { indexBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import { uniqueBy } from '../common/uniqueBy';
import type { Marker } from '../entities/marker';

/** Returns the first marker of each ink, in input order. */
export function listDistinctInks(markers: readonly Marker[]): Marker[] {
  return uniqueBy(markers, ({ inkId }) => inkId);
}

/** Indexes `markers`, which have distinct inks. Cached per array. */
export const getMarkersByInkId = memoizeByReference(
  (markers: readonly Marker[]): ReadonlyMap<string, Marker> =>
    indexBy(markers, ({ inkId }) => inkId),
);
