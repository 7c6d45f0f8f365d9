import type { DiaryEntry } from '../entities/diaryEntry';
import type { Palette } from '../entities/palette';
import { listMarkerIds } from '../palettes/paletteColors';
import { parseHours } from './hours';

export const NO_RATING = 0;

export interface DiaryFormValues {
  title: string;
  date: string;
  markerIds: string[];
  photoNames: string[];
  hoursText: string;
  /** NO_RATING when the entry is unrated. */
  rating: number;
  notes: string;
}

export function convertToFormValues(
  entry: Partial<DiaryEntry> & Pick<DiaryEntry, 'date'>,
  formatNumber: (value: number) => string,
): DiaryFormValues {
  return {
    title: entry.title ?? '',
    date: entry.date,
    markerIds: entry.markerIds ?? [],
    photoNames: entry.photoNames ?? [],
    hoursText: entry.hours === undefined ? '' : formatNumber(entry.hours),
    rating: entry.rating ?? NO_RATING,
    notes: entry.notes ?? '',
  };
}

/** Throws unless `values.hoursText` has passed parseHours. */
export function convertToDiaryEntry(entryId: string, values: DiaryFormValues): DiaryEntry {
  const hoursResult = parseHours(values.hoursText);
  if (hoursResult.status !== 'valid') {
    throw new Error(`hoursText "${values.hoursText}" has status ${hoursResult.status}`);
  }
  return {
    id: entryId,
    title: values.title.trim(),
    date: values.date,
    markerIds: values.markerIds,
    photoNames: values.photoNames,
    hours: hoursResult.hours,
    rating: values.rating === NO_RATING ? undefined : values.rating,
    notes: values.notes.trim() || undefined,
  };
}

/** Returns `markerIds` followed by the markers of `palette` that it lacks. */
export function appendPaletteMarkers(markerIds: readonly string[], palette: Palette): string[] {
  return [...new Set([...markerIds, ...listMarkerIds(palette.colors)])];
}
