import { memoizeLastCall } from '../../../domain/common/memoize';
import { useFormatters } from '../../hooks/useFormatters';

type DateFormatter = (date: Date) => string;

export interface DiaryFormatters {
  /** Formats a sum or a mean with at most one decimal. */
  formatTotal: (value: number) => string;
  /** "8 Jan". */
  formatDayAndMonth: DateFormatter;
  /** "January 2027". */
  formatMonthAndYear: DateFormatter;
  /** "Jan 2027". */
  formatShortMonthAndYear: DateFormatter;
  /** "January". */
  formatMonth: DateFormatter;
  /** "J". */
  formatNarrowMonth: DateFormatter;
  /** "Friday". */
  formatWeekday: DateFormatter;
  /** "Fri". */
  formatShortWeekday: DateFormatter;
}

const getDiaryFormatters = memoizeLastCall((localeTag: string): DiaryFormatters => {
  function createDateFormatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    const dateFormat = new Intl.DateTimeFormat(localeTag, options);
    return date => dateFormat.format(date);
  }

  const totalFormat = new Intl.NumberFormat(localeTag, { maximumFractionDigits: 1 });
  return {
    formatTotal: value => totalFormat.format(value),
    formatDayAndMonth: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatMonthAndYear: createDateFormatter({ month: 'long', year: 'numeric' }),
    formatShortMonthAndYear: createDateFormatter({ month: 'short', year: 'numeric' }),
    formatMonth: createDateFormatter({ month: 'long' }),
    formatNarrowMonth: createDateFormatter({ month: 'narrow' }),
    formatWeekday: createDateFormatter({ weekday: 'long' }),
    formatShortWeekday: createDateFormatter({ weekday: 'short' }),
  };
});

export function useDiaryFormatters(): DiaryFormatters {
  return getDiaryFormatters(useFormatters().localeTag);
}
