import type { Collection } from '../collection/collection';
import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import { getAvailability } from '../palettes/availability';

/** The markers that a recipe is translated into. Colour indexes are cached per array, so reuse it. */
export interface TranslationTarget {
  usableMarkers: readonly Marker[];
  /** An owned blender that is not dried out. */
  blender?: Marker;
  /** The inks of the user's brands that they lack or that have dried out. */
  purchasableInks: readonly Marker[];
}

/** With `brandId`, only that brand's colours are used. A blender of any brand serves. */
export function createTranslationTarget(
  catalog: Catalog,
  collection: Collection,
  brandId?: string,
): TranslationTarget {
  const brandIds = new Set(brandId ? [brandId] : collection.inks.map(ink => ink.brandId));

  function isTargetBrand(marker: Marker): boolean {
    return brandIds.has(marker.brandId);
  }

  function hasInk(marker: Marker): boolean {
    return getAvailability(collection, marker) === 'available';
  }

  const blenders = collection.inks.filter(ink => !hasColor(ink) && hasInk(ink));
  return {
    usableMarkers: brandId
      ? collection.usableMarkers.filter(isTargetBrand)
      : collection.usableMarkers,
    blender: blenders.find(isTargetBrand) ?? blenders[0],
    purchasableInks: catalog.inks.filter(ink => isTargetBrand(ink) && !hasInk(ink)),
  };
}
