import type { ImportRow } from '../../domain/collection/importRow';
import { isSeriesLabelText, parseSeriesLabel } from '../../domain/collection/seriesLabel';
import type { Catalog } from '../../domain/entities/catalog';
import { CUSTOM_SERIES_ID } from '../../domain/entities/marker';
import { hasContent, parseInkLevel } from './collectionVocabulary';
import { parseCustomMarkerLine } from './customMarkerLine';
import { MAX_COLLECTION_ROW_COUNT, type RowsResult } from './importFailure';
import { isCodeLike, isTableRow, type ListItem, readListItems, splitListLine } from './listLine';

type Heading = Pick<ImportRow, 'brand' | 'series'>;

const NO_HEADING: Heading = { brand: '', series: '' };

/** A label with only a series name, such as "Sketch", continues the brand of `previousHeading`. */
function readHeading(catalog: Catalog, label: string, previousHeading: Heading): Heading {
  if (parseSeriesLabel(catalog, label) || !isSeriesLabelText(catalog, label)) {
    return { brand: label, series: '' };
  }
  return {
    brand: parseSeriesLabel(catalog, previousHeading.brand)?.brand.name ?? '',
    series: label,
  };
}

/** The description of an item is an ink level or a name. */
function createRow(
  { code, description }: ListItem,
  heading: Heading,
  lineNumber: number,
): ImportRow {
  const inkLevel = parseInkLevel(description);
  const name = inkLevel ? '' : description;
  return { lineNumber, ...heading, code, name, hex: '', inkLevel, isOwned: true };
}

/** Reads a text list. A label applies to its own line and to the lines of codes below it. */
export function readListRows(catalog: Catalog, lines: readonly string[]): RowsResult {
  if (isTableRow(catalog, lines.find(hasContent) ?? '')) {
    return { cause: 'missingCodeColumn' };
  }
  const rows: ImportRow[] = [];
  let heading = NO_HEADING;

  function readLine(line: string, lineNumber: number): void {
    const customMarker = parseCustomMarkerLine(line);
    if (customMarker) {
      const { brandName: brand, ...fields } = customMarker;
      rows.push({ lineNumber, brand, series: CUSTOM_SERIES_ID, ...fields, isOwned: true });
      return;
    }
    const { label, segments } = splitListLine(catalog, line);
    if (label) {
      heading = readHeading(catalog, label, heading);
    } else if (!segments.some(segment => isCodeLike(catalog, segment))) {
      // The line may name a brand that the catalog lacks, so the previous brand ends here.
      heading = NO_HEADING;
      const isTitle = rows.length === 0;
      if (!isTitle) {
        const row = createRow({ code: '', description: line }, heading, lineNumber);
        rows.push({ ...row, rejection: { cause: 'missingCode' } });
      }
      return;
    }
    segments
      .flatMap(segment => readListItems(catalog, segment))
      .forEach(item => rows.push(createRow(item, heading, lineNumber)));
  }

  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    const line = lines[lineIndex].trim();
    if (hasContent(line)) {
      readLine(line.replace(/\s+/g, ' '), lineIndex + 1);
    }
    if (rows.length > MAX_COLLECTION_ROW_COUNT) {
      return { cause: 'tooManyRows' };
    }
  }
  return { rows };
}
