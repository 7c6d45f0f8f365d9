import { groupBy } from '../common/groupBy';

/** Returns the distinct `seriesIds`, the most frequent first. Ties keep their input order. */
export function rankSeriesIds(seriesIds: readonly string[]): string[] {
  return [...groupBy(seriesIds, seriesId => seriesId).values()]
    .sort((first, second) => second.length - first.length)
    .map(([seriesId]) => seriesId);
}
