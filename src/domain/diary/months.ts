import { groupBy } from '../common/groupBy';
import { formatLocalDate, parseLocalDate } from '../common/localDate';
import type { DiaryEntry } from '../entities/diaryEntry';

/** Returns the month, `YYYY-MM`, of `localDate`. */
export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

/** Returns the first day of `month` (`YYYY-MM`). */
export function parseMonth(month: string): Date {
  return parseLocalDate(`${month}-01`);
}

/** `monthCount` may be negative. */
export function addMonths(month: string, monthCount: number): string {
  const date = parseMonth(month);
  date.setMonth(date.getMonth() + monthCount);
  return getMonth(formatLocalDate(date));
}

/** Ids start with their creation time, so they order the entries of one date. */
function compareNewestFirst(first: DiaryEntry, second: DiaryEntry): number {
  const isFirstNewer = first.date === second.date ? first.id > second.id : first.date > second.date;
  return isFirstNewer ? -1 : 1;
}

/** Maps each month (`YYYY-MM`) to its entries. Months and entries run from newest to oldest. */
export function groupEntriesByMonth(entries: readonly DiaryEntry[]): Map<string, DiaryEntry[]> {
  return groupBy([...entries].sort(compareNewestFirst), ({ date }) => getMonth(date));
}
