import { listDistinctInks } from '../catalog/distinctInks';
import { isSameGreyScale, listGreysBetween } from '../catalog/greyScale';
import { normalizeCode } from '../common/text';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { Mention } from './mention';
import { getTextBetween } from './tokenizeRecipe';

/** True for "C1-C5", and false within "C1-C3-C5", where the hyphens are separators. */
function isHyphenatedPair(first: Mention, last: Mention): boolean {
  const { line } = first;
  return (
    line === last.line &&
    getTextBetween(line, first, last) === '-' &&
    line.text[first.start - 1] !== '-' &&
    line.text[last.end] !== '-'
  );
}

/** An old code belongs to another numbering, whose levels the catalog does not order. */
function isCurrentCode({ spellings }: Mention, { code }: Marker): boolean {
  return spellings.map(normalizeCode).includes(normalizeCode(code));
}

/** Returns one marker per ink of `mentions`, in written order. A range of greys is expanded. */
export function listGroupMarkers(
  catalog: Catalog,
  mentions: readonly Mention[],
  markersByMention: ReadonlyMap<Mention, Marker>,
): Marker[] {
  const markers = mentions.flatMap((mention, index) => {
    const nextMention = mentions[index + 1];
    const marker = markersByMention.get(mention);
    const nextMarker = markersByMention.get(nextMention);
    const isGreyRange =
      marker &&
      nextMarker &&
      isHyphenatedPair(mention, nextMention) &&
      isSameGreyScale(marker, nextMarker) &&
      isCurrentCode(mention, marker);
    return isGreyRange
      ? [marker, ...listGreysBetween(catalog, marker, nextMarker)]
      : (marker ?? []);
  });
  return listDistinctInks(markers);
}
