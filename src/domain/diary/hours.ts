export const MAX_HOURS = 999;

export type HoursResult =
  { status: 'valid'; hours: number | undefined } | { status: 'malformed' | 'tooLarge' };

/** A third decimal is refused, because "1,000" and "1.000" mean either one or one thousand. */
const DECIMAL_PATTERN = /^(\d+[.,]?|\d*[.,]\d{1,2})$/;
const CLOCK_PATTERN = /^(\d+) ?[:h] ?([0-5]\d)$/;

function convertToHours(text: string): number | undefined {
  if (DECIMAL_PATTERN.test(text)) {
    return Number(text.replace(',', '.'));
  }
  const clockMatch = CLOCK_PATTERN.exec(text);
  if (!clockMatch) {
    return undefined;
  }
  const [hours, minutes] = clockMatch.slice(1).map(Number);
  return Math.round((hours + minutes / 60) * 100) / 100;
}

/** Reads "1.5", "1,5", "1.5 h", "1:30" and "1h30" as 1.5. Blank `text` is valid and has no hours. */
export function parseHours(text: string): HoursResult {
  const trimmedText = text.trim().toLowerCase();
  if (trimmedText === '') {
    return { status: 'valid', hours: undefined };
  }
  const hours = convertToHours(trimmedText.replace(/\s?h$/, ''));
  if (hours === undefined) {
    return { status: 'malformed' };
  }
  return hours > MAX_HOURS ? { status: 'tooLarge' } : { status: 'valid', hours };
}
