import { createRandomGenerator } from '../common/random';

/** Returns up to `count` of `items` without replacement, in an order that `seed` determines. */
export function sampleItems<Item>(items: readonly Item[], count: number, seed: number): Item[] {
  const getRandom = createRandomGenerator(seed);
  const remainingItems = [...items];
  return Array.from({ length: Math.min(count, items.length) }, () => {
    const [item] = remainingItems.splice(Math.floor(getRandom() * remainingItems.length), 1);
    return item;
  });
}
