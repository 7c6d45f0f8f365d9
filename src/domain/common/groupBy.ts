/** Groups `items` by key. Keys and the items of each group keep their input order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Maps each key to its item. For a repeated key the last item is kept. */
export function indexBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  const index = new Map<Key, Item>();
  for (const item of items) {
    index.set(getKey(item), item);
  }
  return index;
}
