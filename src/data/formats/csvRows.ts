import type { ImportRow, Rejection } from '../../domain/collection/importRow';
import { isSeriesName } from '../../domain/collection/seriesLabel';
import { normalizeText } from '../../domain/common/text';
import type { Catalog } from '../../domain/entities/catalog';
import { MAX_REFILL_NOTE_LENGTH } from '../../domain/entities/limits';
import { hasContent, removePlaceholder } from './blankText';
import { parseColumnName, parseInkLevel, parseIsOwned } from './collectionVocabulary';
import type { CsvHeader } from './csvHeader';
import { type CsvRecord, readCsvRecords } from './csvRecords';
import type { RowsResult } from './importFailure';

function findRejection(record: CsvRecord, header: CsvHeader): Rejection | undefined {
  const { code, inkLevel, refillNote, quantity, owned } = record;
  const unknownOwnership = [quantity, owned].find(cell => cell && parseIsOwned(cell) === undefined);
  if (record.cells.slice(header.cells.length).some(hasContent)) {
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
function createRow(record: CsvRecord, header: CsvHeader, isChecklist: boolean): ImportRow {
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
    rejection: findRejection(record, header),
  };
}

function isRepeatedHeader({ brand, code }: CsvRecord): boolean {
  return (
    parseColumnName(code) !== undefined && (brand === '' || parseColumnName(brand) !== undefined)
  );
}

/** True when the code column has a header such as "No." and only counts the rows. */
function isRowNumberColumn(headerCell: string, records: readonly CsvRecord[]): boolean {
  return (
    /^(?:no|nr|num)/.test(normalizeText(headerCell)) &&
    records.length > 1 &&
    records.every(({ code }, index) => code === String(index + 1))
  );
}

/** In a checklist with a column per series ("Sketch", "Ciao"), each mark becomes a record of its series. */
function splitSeriesColumns(
  catalog: Catalog,
  header: CsvHeader,
  records: CsvRecord[],
): CsvRecord[] {
  // Beside one of these columns, a mark more likely means that the series sells the colour.
  if ((['series', 'owned', 'quantity'] as const).some(column => header.cellIndexes.has(column))) {
    return records;
  }
  const seriesColumns = header.cells
    .map((series, cellIndex) => ({ series, cellIndex }))
    .filter(({ series }) => isSeriesName(catalog, series));
  return records.flatMap(record => {
    const markedRecords = seriesColumns
      .map(({ series, cellIndex }) => ({
        ...record,
        series,
        owned: removePlaceholder(record.cells[cellIndex] ?? ''),
      }))
      .filter(({ owned }) => owned !== '' && parseIsOwned(owned) !== false);
    return markedRecords.length > 0 ? markedRecords : record;
  });
}

export function readCsvRows(
  catalog: Catalog,
  lines: readonly string[],
  header: CsvHeader,
): RowsResult {
  const codeCellIndex = header.cellIndexes.get('code');
  if (codeCellIndex === undefined) {
    return { cause: 'missingCodeColumn' };
  }
  const records = readCsvRecords(lines, header);
  if ('cause' in records) {
    return records;
  }
  if (isRowNumberColumn(header.cells[codeCellIndex], records)) {
    return { cause: 'missingCodeColumn' };
  }
  const dataRecords = splitSeriesColumns(
    catalog,
    header,
    records.filter(record => !isRepeatedHeader(record)),
  );
  const isChecklist = dataRecords.some(({ owned }) => owned !== '' && parseIsOwned(owned));
  return { rows: dataRecords.map(record => createRow(record, header, isChecklist)) };
}
