import type { ImportRow } from '../../domain/collection/importRow';
import { isSeriesLabelText, parseSeriesLabel } from '../../domain/collection/seriesLabel';
import { collapseWhitespace } from '../../domain/common/text';
import type { Catalog } from '../../domain/entities/catalog';
import { CUSTOM_SERIES_ID } from '../../domain/entities/marker';
import { hasContent } from './blankText';
import { parseCustomMarkerLine } from './customMarkerLine';
import { MAX_COLLECTION_ROW_COUNT, type RowsResult } from './importFailure';
import { isCodeLike, readListItems } from './listItems';
import { containsCode, isTableRow, isUncheckedLine, splitListLine } from './listLine';

type Heading = Pick<ImportRow, 'brand' | 'series'>;

const NO_HEADING: Heading = { brand: '', series: '' };
/** The first row of a table can follow a title and a header that was not recognized. */
const TABLE_CHECK_LINE_COUNT = 3;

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

/** Reads a text list. A label applies to the codes after it, on its own line and below. */
export function readListRows(catalog: Catalog, lines: readonly string[]): RowsResult {
  const contentLines = lines.filter(hasContent);
  if (contentLines.length > MAX_COLLECTION_ROW_COUNT) {
    return { cause: 'tooManyRows' };
  }
  const leadingLines = contentLines.slice(0, TABLE_CHECK_LINE_COUNT);
  if (leadingLines.some(line => !parseCustomMarkerLine(line.trim()) && isTableRow(catalog, line))) {
    return { cause: 'missingCodeColumn' };
  }
  const rows: ImportRow[] = [];
  let heading = NO_HEADING;

  function readLine(line: string, lineNumber: number): void {
    const lineFields = { lineNumber, hex: '', isOwned: !isUncheckedLine(line) };
    const customMarker = parseCustomMarkerLine(line);
    if (customMarker) {
      const { brandName: brand, ...fields } = customMarker;
      rows.push({ ...lineFields, brand, series: CUSTOM_SERIES_ID, ...fields });
      return;
    }
    const segments = splitListLine(catalog, line);
    if (!segments.some(({ label, text }) => label || isCodeLike(catalog, text))) {
      // The line may name a brand that the catalog lacks, so the previous brand ends here.
      heading = NO_HEADING;
      const isTitle = rows.length === 0 && !containsCode(catalog, line);
      if (!isTitle) {
        rows.push({
          ...lineFields,
          ...heading,
          code: '',
          name: line,
          rejection: { cause: 'missingCode' },
        });
      }
      return;
    }
    for (const { label, text } of segments) {
      heading = label ? readHeading(catalog, label, heading) : heading;
      for (const item of readListItems(catalog, text)) {
        rows.push({ ...lineFields, ...heading, ...item });
      }
    }
  }

  for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
    if (hasContent(lines[lineIndex])) {
      readLine(collapseWhitespace(lines[lineIndex]), lineIndex + 1);
    }
    if (rows.length > MAX_COLLECTION_ROW_COUNT) {
      return { cause: 'tooManyRows' };
    }
  }
  return { rows };
}
