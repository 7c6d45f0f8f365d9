import { LocaleConfig } from 'react-native-calendars';
import type { DiaryFormatters } from './useDiaryFormatters';

/** A year that starts on a Sunday. */
const REFERENCE_YEAR = 2023;

/** Returns seven consecutive dates, starting on `firstWeekday` (0 is Sunday). */
export function listWeekdayDates(firstWeekday: number): Date[] {
  return Array.from(
    { length: 7 },
    (_, dayIndex) => new Date(REFERENCE_YEAR, 0, 1 + firstWeekday + dayIndex, 12),
  );
}

/** Sets the month and day names that react-native-calendars gives to screen readers. */
export function setCalendarLocale(
  localeTag: string,
  { formatMonth, formatWeekday }: DiaryFormatters,
): void {
  LocaleConfig.locales[localeTag] = {
    monthNames: Array.from({ length: 12 }, (_, monthIndex) =>
      formatMonth(new Date(REFERENCE_YEAR, monthIndex, 15)),
    ),
    dayNames: listWeekdayDates(0).map(formatWeekday),
  };
  LocaleConfig.defaultLocale = localeTag;
}
