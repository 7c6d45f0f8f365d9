import Papa from 'papaparse';
import type { ImportRow, Rejection } from '../../domain/collection/importRow';
import { MAX_REFILL_NOTE_LENGTH } from '../../domain/entities/limits';
import {
  type Column,
  hasContent,
  parseColumnName,
  parseInkLevel,
  parseIsOwned,
} from './collectionVocabulary';
import type { CsvHeader } from './csvHeader';
import { removeFormulaGuard } from './formulaGuard';
import {
  type ImportFailure,
  MAX_COLLECTION_LINE_LENGTH,
  MAX_COLLECTION_ROW_COUNT,
  type RowsResult,
} from './importFailure';

/** The trimmed cells of one row. A column that the file lacks is empty. */
interface CsvRecord extends Record<Column, string> {
  lineNumber: number;
  hasExtraCells: boolean;
}

function createRecord(cells: string[], header: CsvHeader, lineNumber: number): CsvRecord {
  function getCell(column: Column): string {
    const cellIndex = header.cellIndexes.get(column);
    return cellIndex === undefined ? '' : removeFormulaGuard((cells[cellIndex] ?? '').trim());
  }

  return {
    lineNumber,
    hasExtraCells: cells.slice(header.cellCount).some(hasContent),
    brand: getCell('brand'),
    series: getCell('series'),
    code: getCell('code'),
    name: getCell('name'),
    hex: getCell('hex'),
    inkLevel: getCell('inkLevel'),
    refillNote: getCell('refillNote'),
    quantity: getCell('quantity'),
    owned: getCell('owned'),
  };
}

/** Returns the non-empty rows below the header. */
function readRecords(lines: readonly string[], header: CsvHeader): CsvRecord[] | ImportFailure {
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

function findRejection(record: CsvRecord): Rejection | undefined {
  const { code, inkLevel, refillNote, quantity, owned } = record;
  const unknownOwnership = [quantity, owned].find(cell => cell && parseIsOwned(cell) === undefined);
  if (record.hasExtraCells) {
    return { cause: 'extraCells' };
  }
  if (!code) {
    return { cause: 'missingCode' };
  }
  if (unknownOwnership) {
    return { cause: 'unknownOwnership', value: unknownOwnership };
  }
  if (inkLevel && !parseInkLevel(inkLevel)) {
    return { cause: 'unknownInkLevel', value: inkLevel };
  }
  return refillNote.length > MAX_REFILL_NOTE_LENGTH ? { cause: 'noteTooLong' } : undefined;
}

/** In a checklist, only the rows that are marked in the `owned` column are owned. */
function createRow(record: CsvRecord, isChecklist: boolean): ImportRow {
  const { lineNumber, brand, series, code, name, hex, quantity, owned } = record;
  const isUnmarked = isChecklist && owned === '';
  return {
    lineNumber,
    brand,
    series,
    code,
    name,
    hex,
    inkLevel: parseInkLevel(record.inkLevel),
    refillNote: record.refillNote || undefined,
    isOwned: !isUnmarked && parseIsOwned(quantity) !== false && parseIsOwned(owned) !== false,
    rejection: findRejection(record),
  };
}

function isRepeatedHeader({ brand, code }: CsvRecord): boolean {
  return (
    parseColumnName(code) !== undefined && (brand === '' || parseColumnName(brand) !== undefined)
  );
}

export function readCsvRows(lines: readonly string[], header: CsvHeader): RowsResult {
  if (!header.cellIndexes.has('code')) {
    return { cause: 'missingCodeColumn' };
  }
  const records = readRecords(lines, header);
  if ('cause' in records) {
    return records;
  }
  const dataRecords = records.filter(record => !isRepeatedHeader(record));
  const isChecklist = dataRecords.some(({ owned }) => owned !== '' && parseIsOwned(owned));
  return { rows: dataRecords.map(record => createRow(record, isChecklist)) };
}
