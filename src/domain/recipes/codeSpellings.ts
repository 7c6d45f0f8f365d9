import { listMarkersWithCode } from '../catalog/codeLookup';
import { listDistinctInks } from '../catalog/distinctInks';
import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';

/** Matches "BO2", "N-O" and "EOO", and not words such as "NO" and "TO". */
const LETTER_O_CODE = /^[A-Z]{1,3}(?:-[O\d]+|[O\d]{2,4})$/;

/** These brands number their colours across all families, so artists write YR25 as 25. */
const SERIALLY_NUMBERED_BRAND_IDS = ['shinhan', 'finecolour'];

const getInksBySerialNumber = memoizeByReference((catalog: Catalog) =>
  groupBy(
    catalog.inks.filter(ink => SERIALLY_NUMBERED_BRAND_IDS.includes(ink.brandId) && !ink.isGrey),
    ink => ink.code.replace(/^\D+/, ''),
  ),
);

export function findInksBySerialNumber(catalog: Catalog, serialNumber: string): readonly Marker[] {
  return getInksBySerialNumber(catalog).get(serialNumber) ?? [];
}

/** Returns the codes that `text` can stand for, most literal first. */
export function listCodeSpellings(text: string): string[] {
  return text.includes('O') && LETTER_O_CODE.test(text)
    ? [text, text[0] + text.slice(1).replace(/O/g, '0')]
    : [text];
}

/** Returns the markers of every brand whose current or old code is one of `spellings`. */
export function findMarkersBySpellings(catalog: Catalog, spellings: readonly string[]): Marker[] {
  return spellings.flatMap(spelling => listMarkersWithCode(catalog, spelling));
}

/** True when any brand has a code that `text` can stand for. */
export function isCatalogCode(catalog: Catalog, text: string): boolean {
  return findMarkersBySpellings(catalog, listCodeSpellings(text)).length > 0;
}

/** Returns one marker for each ink, of any brand, that `text` can stand for. */
export function findInksByCode(catalog: Catalog, text: string): Marker[] {
  const markers = findMarkersBySpellings(catalog, listCodeSpellings(text));
  return listDistinctInks(markers);
}
