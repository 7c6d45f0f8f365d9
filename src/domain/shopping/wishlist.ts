import { resolveMarker, resolveMarkers } from '../catalog/resolveMarker';
import { sortMarkers } from '../catalog/sortMarkers';
import type { Collection } from '../collection/collection';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';
import type { WishlistItemsById } from '../entities/wishlistItem';

/** Returns the id under which `marker`'s ink is on the wishlist. It can belong to another series. */
export function findWishlistItemId(
  catalog: Catalog,
  wishlistItems: WishlistItemsById,
  marker: Marker,
): string | undefined {
  const inkMarkers = catalog.markersByInkId.get(marker.inkId) ?? [marker];
  return inkMarkers.find(({ id }) => wishlistItems.has(id))?.id;
}

/** Returns the wishlist's markers by brand and code, without those whose ink is owned. */
export function listWishlistMarkers(
  catalog: Catalog,
  collection: Collection,
  wishlistItems: WishlistItemsById,
): Marker[] {
  const unownedMarkers = resolveMarkers(catalog, [...wishlistItems.keys()]).filter(
    marker => !collection.ownedInksById.has(marker.inkId),
  );
  return sortMarkers(unownedMarkers, 'code');
}

/**
 * Returns the ids of the items whose ink is owned. They are hidden at once but deleted only at the
 * next launch, so that undoing any addition to the collection also restores the wishlist.
 */
export function listOwnedWishlistItemIds(
  catalog: Catalog,
  collection: Collection,
  wishlistItems: WishlistItemsById,
): string[] {
  return [...wishlistItems.keys()].filter(markerId =>
    collection.ownedInksById.has(resolveMarker(catalog, markerId).inkId),
  );
}
