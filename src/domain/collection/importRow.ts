import type { InkLevel } from '../entities/ownedMarker';

export type RejectionCause =
  | 'missingCode'
  | 'missingBrand'
  | 'unknownBrand'
  | 'unknownSeries'
  | 'unknownCode'
  | 'codeInOtherSeries'
  | 'unknownInkLevel'
  | 'unknownOwnership'
  | 'noteTooLong'
  | 'extraCells'
  | 'invalidCustomMarker'
  | 'conflictingDuplicate';

export interface Rejection {
  cause: RejectionCause;
  /** The cell text that caused the rejection, where there is one. */
  value?: string;
}

/** One marker as an imported text describes it. Text fields are trimmed, and empty when absent. */
export interface ImportRow {
  /** 1-based. The rows of one line of a text list share it. */
  lineNumber: number;
  brand: string;
  series: string;
  code: string;
  name: string;
  hex: string;
  inkLevel?: InkLevel;
  refillNote?: string;
  isOwned: boolean;
  /** Set when a cell could not be read. */
  rejection?: Rejection;
}

export type RejectedRow = ImportRow & Rejection;

/** A marker to merge into the collection. An absent field keeps the stored value. */
export interface ImportEntry {
  markerId: string;
  inkLevel?: InkLevel;
  refillNote?: string;
}
