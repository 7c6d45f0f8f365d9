import { useStore } from 'zustand';
import type { Marker } from '../../../domain/entities/marker';
import { findWishlistItemId } from '../../../domain/shopping/wishlist';
import { useCatalog } from '../../hooks/useCollection';
import { useRecordStore } from '../../hooks/useRecords';

/** Re-renders only when the answer for this marker's ink changes. */
export function useIsOnWishlist(marker: Marker): boolean {
  const catalog = useCatalog();
  return useStore(
    useRecordStore('wishlistItems'),
    items => findWishlistItemId(catalog, items, marker) !== undefined,
  );
}
