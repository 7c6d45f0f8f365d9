export interface DiaryEntry {
  id: string;
  title: string;
  /** Local calendar date, `YYYY-MM-DD`. */
  date: string;
  markerIds: string[];
  photoNames: string[];
  hours?: number;
  /** An integer, 1–5. */
  rating?: number;
  notes?: string;
}
