import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { findWishlistItemId } from '../../../domain/shopping/wishlist';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import type { AppliedChange } from '../../store/recordStore';

/** Each action runs at once and offers Undo. */
export interface ShoppingActions {
  toggleWishlistItem(marker: Marker): void;
  addBoughtMarker(marker: Marker): void;
  /** Sets the ink level to 'full'. The refill note is kept. */
  refillMarker(marker: Marker): void;
}

export function useShoppingActions(): ShoppingActions {
  const { t } = useTranslation();
  const { services, stores, getCatalog } = useSession();
  const { addSingleMarkers, updateMarker } = useCollectionActions();
  const { showUndo } = useSnackbar();

  function reportChange(message: string, change: AppliedChange): void {
    services.haptics.triggerSelection();
    showUndo(message, change);
  }

  function toggleWishlistItem(marker: Marker): void {
    const { id: markerId, code } = marker;
    const store = stores.wishlistItems;
    const itemId = findWishlistItemId(getCatalog(), store.getState(), marker);
    if (itemId) {
      reportChange(t('shopping.wishlist.removed', { code }), store.deleteRecord(itemId));
    } else {
      const addedAt = services.clock.getCurrentDate().toISOString();
      reportChange(t('shopping.wishlist.added', { code }), store.saveRecord({ markerId, addedAt }));
    }
  }

  return {
    toggleWishlistItem,
    addBoughtMarker: ({ id, code }) =>
      reportChange(t('markers.added', { code }), addSingleMarkers([id])),
    refillMarker: ({ id, code }) =>
      reportChange(
        t('shopping.refills.refilled', { code }),
        updateMarker(id, { inkLevel: 'full' }),
      ),
  };
}
