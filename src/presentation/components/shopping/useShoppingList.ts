import { useMemo } from 'react';
import type { Marker } from '../../../domain/entities/marker';
import { listRefills, type Refill } from '../../../domain/shopping/refills';
import { listWishlistMarkers } from '../../../domain/shopping/wishlist';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useRecords } from '../../hooks/useRecords';

export interface ShoppingList {
  wishlistMarkers: readonly Marker[];
  refills: readonly Refill[];
  itemCount: number;
}

export function useShoppingList(): ShoppingList {
  const catalog = useCatalog();
  const collection = useCollection();
  const wishlistItems = useRecords('wishlistItems');
  const ownedMarkers = useRecords('ownedMarkers');
  return useMemo(() => {
    const wishlistMarkers = listWishlistMarkers(catalog, collection, wishlistItems);
    const refills = listRefills(collection, ownedMarkers);
    return { wishlistMarkers, refills, itemCount: wishlistMarkers.length + refills.length };
  }, [catalog, collection, wishlistItems, ownedMarkers]);
}
