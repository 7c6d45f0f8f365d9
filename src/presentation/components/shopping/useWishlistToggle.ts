import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Marker } from '../../../domain/entities/marker';
import { findWishlistItemId } from '../../../domain/shopping/wishlist';
import { useCatalog } from '../../hooks/useCollection';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useServices } from '../../store/contexts';

export interface WishlistToggle {
  isOnWishlist: boolean;
  /** Adds the marker to the wishlist or removes it, and offers Undo. */
  toggleWishlistItem(): void;
}

export function useWishlistToggle(marker: Marker): WishlistToggle {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const { showUndo } = useSnackbar();
  const catalog = useCatalog();
  const wishlistStore = useRecordStore('wishlistItems');
  const itemId = useStore(wishlistStore, items => findWishlistItemId(catalog, items, marker));

  function toggleWishlistItem(): void {
    const { id: markerId, code } = marker;
    haptics.triggerSelection();
    if (itemId) {
      showUndo(t('shopping.wishlist.removed', { code }), wishlistStore.deleteRecord(itemId));
    } else {
      const item = { markerId, addedAt: clock.getCurrentDate().toISOString() };
      showUndo(t('shopping.wishlist.added', { code }), wishlistStore.saveRecord(item));
    }
  }

  return { isOnWishlist: itemId !== undefined, toggleWishlistItem };
}
