import {
  type CodeNumbering,
  type CodeScope,
  detectCodeNumbering,
  isCollidingCode,
  resolveCode,
} from '../catalog/codeNumbering';
import { groupBy } from '../common/groupBy';
import type { Catalog } from '../entities/catalog';
import { isCustomMarker, type Marker } from '../entities/marker';
import type { ImportRow, Rejection } from './importRow';
import { parseSeriesLabel } from './seriesLabel';

/** Settles what the rows leave open. */
export interface RowMatchOptions {
  /** The brand of rows that name none. */
  brandId?: string;
  /** Series for rows that name none, most preferred first. Catalog order decides among the rest. */
  preferredSeriesIds?: readonly string[];
  /** Overrides the detected numbering. */
  numbering?: CodeNumbering;
}

export interface RowMatch {
  markerId: string;
  /** Set when the row names no series and its brand has several. */
  assumedSeriesId?: string;
  /** Set when the numbering decided which marker the code refers to. */
  decidingNumbering?: CodeNumbering;
}

const MAX_PADDED_CODE_LENGTH = 4;

function findScope(
  catalog: Catalog,
  { brand, series }: ImportRow,
  { brandId = '' }: RowMatchOptions,
): CodeScope | Rejection {
  const label =
    parseSeriesLabel(catalog, `${brand} ${series}`) ??
    (brand ? undefined : parseSeriesLabel(catalog, `${brandId} ${series}`));
  if (!label) {
    return brand ? { cause: 'unknownBrand', value: brand } : { cause: 'missingBrand' };
  }
  if (label.hasUnknownSeries) {
    return { cause: 'unknownSeries', value: series || brand };
  }
  return { catalog, brandId: label.brand.id, seriesId: label.seriesId };
}

/** Restores the leading zeros that a spreadsheet removed, when exactly one padded code exists. */
function restoreLeadingZeros(scope: CodeScope, code: string): string {
  if (!/^\d+$/.test(code)) {
    return code;
  }
  const knownCodes: string[] = [];
  for (let length = code.length; length <= MAX_PADDED_CODE_LENGTH; length++) {
    const paddedCode = code.padStart(length, '0');
    if (resolveCode(scope, paddedCode, 'current').length > 0) {
      knownCodes.push(paddedCode);
    }
  }
  return knownCodes.length === 1 ? knownCodes[0] : code;
}

function selectPreferredMarker(markers: readonly Marker[], seriesIds: readonly string[]): Marker {
  const seriesId = seriesIds.find(id => markers.some(marker => marker.seriesId === id));
  return markers.find(marker => marker.seriesId === seriesId) ?? markers[0];
}

function matchRow(
  scope: CodeScope,
  row: ImportRow,
  numbering: CodeNumbering,
  { preferredSeriesIds = [] }: RowMatchOptions,
): RowMatch | Rejection {
  const { catalog, brandId, seriesId } = scope;
  const code = restoreLeadingZeros(scope, row.code);
  const markers = resolveCode(scope, code, numbering, row.name);
  if (markers.length === 0) {
    const isInBrand = resolveCode({ catalog, brandId }, code, numbering).length > 0;
    return { cause: isInBrand ? 'codeInOtherSeries' : 'unknownCode', value: row.code };
  }
  const marker = selectPreferredMarker(markers, preferredSeriesIds);
  const hasOneSeries = catalog.brandsById.get(brandId)?.seriesIds.length === 1;
  const isSeriesCertain = seriesId !== undefined || hasOneSeries || isCustomMarker(marker);
  return {
    markerId: marker.id,
    assumedSeriesId: isSeriesCertain ? undefined : marker.seriesId,
    decidingNumbering: !row.name && isCollidingCode(scope, code) ? numbering : undefined,
  };
}

/** Finds the marker of each row in the bundled brands. The numbering is detected once per brand. */
export function matchBundledRows(
  catalog: Catalog,
  rows: readonly ImportRow[],
  options: RowMatchOptions,
): Map<ImportRow, RowMatch | Rejection> {
  const rowsByLabel = groupBy(rows, ({ brand, series }) => `${brand}\n${series}`);
  const groups = Array.from(rowsByLabel.values(), groupRows => ({
    groupRows,
    scope: findScope(catalog, groupRows[0], options),
  }));

  const numberingsByBrandId = new Map<string, CodeNumbering>();
  for (const { groupRows, scope } of groups) {
    if ('brandId' in scope && numberingsByBrandId.get(scope.brandId) !== 'old') {
      const codes = groupRows.map(({ code }) => code);
      numberingsByBrandId.set(scope.brandId, detectCodeNumbering(scope, codes));
    }
  }

  const matches = new Map<ImportRow, RowMatch | Rejection>();
  for (const { groupRows, scope } of groups) {
    if ('cause' in scope) {
      groupRows.forEach(row => matches.set(row, scope));
    } else {
      const numbering = options.numbering ?? numberingsByBrandId.get(scope.brandId) ?? 'current';
      groupRows.forEach(row => matches.set(row, matchRow(scope, row, numbering, options)));
    }
  }
  return matches;
}
