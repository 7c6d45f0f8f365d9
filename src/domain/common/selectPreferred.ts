/** Returns the items that satisfy `isPreferred`, or all of them when none does. */
export function selectPreferred<Item>(items: Item[], isPreferred: (item: Item) => boolean): Item[] {
  const preferredItems = items.filter(isPreferred);
  return preferredItems.length > 0 ? preferredItems : items;
}
