import type { ImportRow } from '../../domain/collection/importRow';

export const MAX_COLLECTION_MEGABYTES = 5;
export const MAX_COLLECTION_BYTE_COUNT = MAX_COLLECTION_MEGABYTES * 1024 * 1024;
export const MAX_COLLECTION_ROW_COUNT = 50_000;
/** Hermes throws a RangeError when one regular expression call has millions of matches. */
export const MAX_COLLECTION_LINE_LENGTH = 200_000;

/** Why a whole file or text was refused. */
export interface ImportFailure {
  cause:
    | 'empty'
    | 'tooLarge'
    | 'tooManyRows'
    | 'lineTooLong'
    | 'notUtf8'
    | 'unreadable'
    | 'missingCodeColumn'
    | 'invalidQuotes';
  /** Set for 'lineTooLong' and 'invalidQuotes'. */
  lineNumber?: number;
}

export type RowsResult = { rows: ImportRow[] } | ImportFailure;
