/** Returns up to `maxCount` of `items` at equal intervals, starting with the first. */
export function selectEvenlySpaced<Item>(items: readonly Item[], maxCount: number): Item[] {
  const length = Math.min(maxCount, items.length);
  return Array.from({ length }, (_, index) => items[Math.floor((index * items.length) / length)]);
}
