import {
  type CollectionImport,
  type ImportOptions,
  matchImportRows,
} from '../../domain/collection/matchImportRows';
import type { Catalog } from '../../domain/entities/catalog';
import { findCsvHeader } from './csvHeader';
import { readCsvRows } from './csvRows';
import {
  type ImportFailure,
  MAX_COLLECTION_BYTE_COUNT,
  MAX_COLLECTION_LINE_LENGTH,
  type RowsResult,
} from './importFailure';
import { readListRows } from './listRows';

export interface ParsedCollection extends CollectionImport {
  /** Set when the whole text was refused. Every list is then empty. */
  failure?: ImportFailure;
}

function readRows(text: string, catalog: Catalog): RowsResult {
  if (text.length > MAX_COLLECTION_BYTE_COUNT) {
    return { cause: 'tooLarge' };
  }
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  const longLineIndex = lines.findIndex(line => line.length > MAX_COLLECTION_LINE_LENGTH);
  if (longLineIndex !== -1) {
    return { cause: 'lineTooLong', lineNumber: longLineIndex + 1 };
  }
  const header = findCsvHeader(lines);
  const result = header ? readCsvRows(catalog, lines, header) : readListRows(catalog, lines);
  return 'rows' in result && result.rows.length === 0 ? { cause: 'empty' } : result;
}

/** Reads `text` as CSV if it has a header row, and otherwise as a text list. Never throws. */
export function parseCollectionText(
  text: string,
  catalog: Catalog,
  options: ImportOptions = {},
): ParsedCollection {
  const result = readRows(text, catalog);
  return 'rows' in result
    ? matchImportRows(catalog, result.rows, options)
    : { ...matchImportRows(catalog, [], options), failure: result };
}
