import { findMarkersByCode } from '../catalog/codeLookup';
import { parseHex } from '../color/srgb';
import { collapseWhitespace, normalizeCode, normalizeText } from '../common/text';
import type { Catalog } from '../entities/catalog';
import { CUSTOM_MARKER_LENGTH_LIMITS, type CustomMarkerValues } from '../entities/customMarker';
import type { Marker } from '../entities/marker';

/** Like parseHex, and six digits need no `#`. */
export function parseHexInput(text: string): string | undefined {
  const hex = text.trim();
  return parseHex(hex.length === 6 ? `#${hex}` : hex);
}

export function isValidBrandName(brandName: string): boolean {
  return normalizeText(brandName) !== '';
}

/** A code of only spaces and hyphens could never be looked up. */
export function isValidCode(code: string): boolean {
  return normalizeCode(code) !== '';
}

/** Returns `input` in its stored form, or undefined when a field is missing, invalid or too long. */
export function parseCustomMarkerValues(input: CustomMarkerValues): CustomMarkerValues | undefined {
  const brandName = collapseWhitespace(input.brandName);
  const code = collapseWhitespace(input.code);
  const name = collapseWhitespace(input.name);
  const hex = parseHexInput(input.hex);
  const isWithinLimits =
    brandName.length <= CUSTOM_MARKER_LENGTH_LIMITS.brandName &&
    code.length <= CUSTOM_MARKER_LENGTH_LIMITS.code &&
    name.length <= CUSTOM_MARKER_LENGTH_LIMITS.name;
  return hex && isWithinLimits && isValidBrandName(brandName) && isValidCode(code)
    ? { brandName, code, name, hex }
    : undefined;
}

type BrandAndCode = Pick<Marker, 'brandName' | 'code'>;

/** Two markers with the same key are duplicates. */
export function getBrandAndCodeKey({ brandName, code }: BrandAndCode): string {
  return `${normalizeText(brandName)} ${normalizeCode(code)}`;
}

/** Returns the bundled and custom markers with this brand name and current code. */
export function findMarkersByBrandAndCode(catalog: Catalog, target: BrandAndCode): Marker[] {
  const brandKey = normalizeText(collapseWhitespace(target.brandName));
  return findMarkersByCode(catalog, target.code).current.filter(
    marker => normalizeText(marker.brandName) === brandKey,
  );
}
