export interface WishlistItem {
  markerId: string;
  /** ISO 8601 timestamp. */
  addedAt: string;
}

export type WishlistItemsById = ReadonlyMap<string, WishlistItem>;
