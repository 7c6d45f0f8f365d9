import { findMarkersByCode } from '../catalog/codeLookup';
import { normalizeText } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { CustomMarkerValues } from '../entities/customMarker';
import { CUSTOM_SERIES_ID, isCustomMarker, type Marker } from '../entities/marker';
import { findMarkersByBrandAndCode, parseCustomMarkerValues, parseHexInput } from './customMarkers';
import type { ImportRow, RejectedRow, RejectionCause } from './importRow';

const NO_MARKER_CAUSES: readonly RejectionCause[] = [
  'missingCode',
  'missingBrand',
  'unknownBrand',
  'unknownSeries',
  'unknownCode',
  'codeInOtherSeries',
  'invalidCustomMarker',
];

export function isCustomRow({ series }: ImportRow): boolean {
  return normalizeText(series) === CUSTOM_SERIES_ID;
}

/** True when the row has a colour and was rejected only because no marker was found for it. */
export function canAddAsCustomMarker({ cause, hex }: RejectedRow): boolean {
  return NO_MARKER_CAUSES.includes(cause) && parseHexInput(hex) !== undefined;
}

/**
 * Returns the unvalidated custom marker that `row` describes. When only a bundled marker has the
 * same brand and code, the series joins the brand name to tell the two apart.
 */
export function getCustomMarkerInput(catalog: Catalog, row: ImportRow): CustomMarkerValues {
  const { brand, series, code, name, hex } = row;
  const duplicates = findMarkersByBrandAndCode(catalog, { brandName: brand, code });
  const isBundledOnly = duplicates.length > 0 && !duplicates.some(isCustomMarker);
  return { brandName: isBundledOnly ? `${brand} ${series}` : brand, code, name, hex };
}

/** Finds the custom marker by brand and code, or by code and colour when `input` has no brand. */
export function findExistingCustomMarker(
  catalog: Catalog,
  input: CustomMarkerValues,
): Marker | undefined {
  const markers = input.brandName
    ? findMarkersByBrandAndCode(catalog, input)
    : findMarkersByCode(catalog, input.code).current.filter(
        ({ catalogHex }) => catalogHex === parseHexInput(input.hex),
      );
  return markers.find(isCustomMarker);
}

/** True when the row can become a custom marker without any editing. */
export function isCompleteCustomRow(catalog: Catalog, row: RejectedRow): boolean {
  return (
    canAddAsCustomMarker(row) &&
    parseCustomMarkerValues(getCustomMarkerInput(catalog, row)) !== undefined
  );
}
