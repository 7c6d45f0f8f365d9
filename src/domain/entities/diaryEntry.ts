export const MAX_RATING = 5;

export interface DiaryEntry {
  id: string;
  title: string;
  /** Local calendar date, `YYYY-MM-DD`. */
  date: string;
  markerIds: string[];
  /** The first photo is the entry's cover. */
  photoNames: string[];
  hours?: number;
  /** An integer from 1 to MAX_RATING. */
  rating?: number;
  notes?: string;
}
