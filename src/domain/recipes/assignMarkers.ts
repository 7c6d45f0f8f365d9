import { getMarkersByInkId } from '../catalog/distinctInks';
import { indexBy } from '../common/groupBy';
import type { Marker } from '../entities/marker';
import { solveAssignment } from '../matching/assignment';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { ROUGH_MAX_DELTA_E } from '../matching/matchQuality';

/** Maps the inkId of a source marker to the inkId that the user chose for it. */
export type Replacements = ReadonlyMap<string, string>;

/** Exceeds every CIEDE2000 difference between sRGB colours. */
const UNMATCHED_COST = 1000;

/**
 * Gives `sources` distinct markers with the lowest total deltaE, keyed by the source's inkId.
 *
 * Replacements and sources that the user owns are fixed first. Any other source is left out of the
 * result when its marker would be further away than ROUGH_MAX_DELTA_E.
 */
export function assignMarkers(
  sources: readonly Marker[],
  usableMarkers: readonly Marker[],
  replacements: Replacements,
): Map<string, Marker> {
  const usableMarkersByInkId = getMarkersByInkId(usableMarkers);
  const assignments = new Map<string, Marker>();
  for (const { inkId } of sources) {
    const replacement = usableMarkersByInkId.get(replacements.get(inkId) ?? '');
    if (replacement) {
      assignments.set(inkId, replacement);
    }
  }
  const reservedMarkers = new Set(assignments.values());
  for (const { inkId } of sources) {
    const sameInk = usableMarkersByInkId.get(inkId);
    if (sameInk && !assignments.has(inkId) && !reservedMarkers.has(sameInk)) {
      assignments.set(inkId, sameInk);
      reservedMarkers.add(sameInk);
    }
  }

  // The other sources take fewer than `sources.length` markers, so no further candidate is needed.
  const rows = sources
    .filter(({ inkId }) => !assignments.has(inkId))
    .map(({ inkId, lab }) => ({
      inkId,
      matches: findNearestMarkers(getColorIndex(usableMarkers), lab, sources.length).filter(
        ({ marker }) => !reservedMarkers.has(marker),
      ),
    }))
    // A source that is missing in any case must not take a marker from another source.
    .filter(({ matches }) => matches.length > 0 && matches[0].deltaE <= ROUGH_MAX_DELTA_E);
  const columns = [...new Set(rows.flatMap(({ matches }) => matches.map(({ marker }) => marker)))];
  const costs = rows.map(({ matches }) => {
    const matchesByMarker = indexBy(matches, ({ marker }) => marker);
    return Array.from(
      { length: Math.max(columns.length, rows.length) },
      (_, columnIndex) => matchesByMarker.get(columns[columnIndex])?.deltaE ?? UNMATCHED_COST,
    );
  });
  solveAssignment(costs).forEach((columnIndex, rowIndex) => {
    if (costs[rowIndex][columnIndex] <= ROUGH_MAX_DELTA_E) {
      assignments.set(rows[rowIndex].inkId, columns[columnIndex]);
    }
  });
  return assignments;
}
