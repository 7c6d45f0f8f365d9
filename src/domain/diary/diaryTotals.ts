import { groupBy } from '../common/groupBy';
import { calculateMean, calculateSum } from '../common/statistics';
import type { DiaryEntry } from '../entities/diaryEntry';
import { addMonths, getMonth } from './months';

export const PERIOD_MONTH_COUNT = 12;

export interface DiaryTotals {
  artworkCount: number;
  hours: number;
  /** The mean over rated entries, or undefined when none is rated. */
  averageRating: number | undefined;
}

export interface MonthTotals extends DiaryTotals {
  /** `YYYY-MM`. */
  month: string;
}

export function calculateTotals(entries: readonly DiaryEntry[]): DiaryTotals {
  const ratings = entries.map(({ rating }) => rating).filter(rating => rating !== undefined);
  return {
    artworkCount: entries.length,
    hours: calculateSum(entries.map(({ hours }) => hours ?? 0)),
    averageRating: ratings.length > 0 ? calculateMean(ratings) : undefined,
  };
}

/** Returns the PERIOD_MONTH_COUNT months that end with `endMonth`, oldest first, empty ones included. */
export function calculateMonthTotals(
  entries: readonly DiaryEntry[],
  endMonth: string,
): MonthTotals[] {
  const entriesByMonth = groupBy(entries, ({ date }) => getMonth(date));
  return Array.from({ length: PERIOD_MONTH_COUNT }, (_, monthIndex) => {
    const month = addMonths(endMonth, monthIndex + 1 - PERIOD_MONTH_COUNT);
    return { month, ...calculateTotals(entriesByMonth.get(month) ?? []) };
  });
}

/** Returns the shortest range of months that includes `currentMonth` and every entry. */
export function findMonthRange(
  entries: readonly DiaryEntry[],
  currentMonth: string,
): { firstMonth: string; lastMonth: string } {
  const months = [...new Set([currentMonth, ...entries.map(({ date }) => getMonth(date))])].sort();
  return { firstMonth: months[0], lastMonth: months[months.length - 1] };
}
