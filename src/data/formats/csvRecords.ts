import Papa from 'papaparse';
import { parseHex } from '../../domain/color/srgb';
import { hasContent, removePlaceholder } from './blankText';
import { type Column } from './collectionVocabulary';
import type { CsvHeader } from './csvHeader';
import { removeFormulaGuard } from './formulaGuard';
import {
  type ImportFailure,
  MAX_COLLECTION_LINE_LENGTH,
  MAX_COLLECTION_ROW_COUNT,
} from './importFailure';

/** The trimmed cells of one row. A column that the file lacks is empty. */
export interface CsvRecord extends Record<Column, string> {
  lineNumber: number;
  /** Every cell as written, including those of unrecognized columns. */
  cells: readonly string[];
}

function createRecord(cells: string[], header: CsvHeader, lineNumber: number): CsvRecord {
  function getCell(column: Column): string {
    const cellIndex = header.cellIndexes.get(column);
    return cellIndex === undefined ? '' : removeFormulaGuard((cells[cellIndex] ?? '').trim());
  }

  // A column with the header "colour" holds either names or hex values.
  const nameHex = header.cellIndexes.has('hex') ? undefined : parseHex(getCell('name'));
  return {
    lineNumber,
    cells,
    brand: getCell('brand'),
    series: getCell('series'),
    code: getCell('code'),
    name: nameHex ? '' : getCell('name'),
    hex: nameHex ?? getCell('hex'),
    inkLevel: removePlaceholder(getCell('inkLevel')),
    refillNote: getCell('refillNote'),
    quantity: getCell('quantity'),
    owned: removePlaceholder(getCell('owned')),
  };
}

/** Returns the non-empty rows below the header. */
export function readCsvRecords(
  lines: readonly string[],
  header: CsvHeader,
): CsvRecord[] | ImportFailure {
  const records: CsvRecord[] = [];
  let failure: ImportFailure | undefined;
  let lineNumber = header.lineIndex + 2;
  Papa.parse<string[]>(lines.slice(header.lineIndex + 1).join('\n'), {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      if (cells.some(hasContent)) {
        records.push(createRecord(cells, header, lineNumber));
      }
      const rowText = cells.join('');
      if (errors.length > 0) {
        // After a stray quote, any number of rows can end up inside one cell.
        failure = { cause: 'invalidQuotes', lineNumber };
      } else if (rowText.length > MAX_COLLECTION_LINE_LENGTH) {
        failure = { cause: 'lineTooLong', lineNumber };
      } else if (records.length > MAX_COLLECTION_ROW_COUNT) {
        failure = { cause: 'tooManyRows' };
      }
      if (failure) {
        parser.abort();
      }
      lineNumber += rowText.split('\n').length;
    },
  });
  return failure ?? records;
}
