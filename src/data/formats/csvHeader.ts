import Papa from 'papaparse';
import { type Column, parseColumnName } from './collectionVocabulary';

export interface CsvHeader {
  lineIndex: number;
  delimiter: string;
  cells: readonly string[];
  cellIndexes: ReadonlyMap<Column, number>;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 2000;

function findCellIndexes(cells: readonly string[]): Map<Column, number> {
  const cellIndexes = new Map<Column, number>();
  const ranks = new Map<Column, number>();
  cells.forEach((cell, cellIndex) => {
    const term = parseColumnName(cell.replace(/"/g, ''));
    if (term && term.rank < (ranks.get(term.meaning) ?? Infinity)) {
      ranks.set(term.meaning, term.rank);
      cellIndexes.set(term.meaning, cellIndex);
    }
  });
  return cellIndexes;
}

function readHeader(line: string, lineIndex: number, delimiter: string): CsvHeader {
  const [cells = []] = Papa.parse<string[]>(line.slice(0, MAX_HEADER_LENGTH), { delimiter }).data;
  return { lineIndex, delimiter, cells, cellIndexes: findCellIndexes(cells) };
}

/** From 3 for a certain header down to 0 for a line that is none. */
function scoreHeader({ cellIndexes }: CsvHeader, line: string): number {
  if (cellIndexes.size > 1) {
    return cellIndexes.has('code') ? 3 : 1;
  }
  // Beside digits or a label, as in `B24,no`, a single column name is more likely a value.
  return cellIndexes.has('code') && !/\d|: ./.test(line) ? 2 : 0;
}

/** Returns the most certain header among the leading `lines`, and the first one of equals. */
export function findCsvHeader(lines: readonly string[]): CsvHeader | undefined {
  return lines
    .slice(0, MAX_TITLE_LINE_COUNT + 1)
    .flatMap((line, lineIndex) =>
      DELIMITERS.map(delimiter => readHeader(line, lineIndex, delimiter)),
    )
    .map(header => ({ header, score: scoreHeader(header, lines[header.lineIndex]) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)[0]?.header;
}
