import { groupBy } from './groupBy';

/** Returns the first item for each key, in input order. */
export function uniqueBy<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Item[] {
  return Array.from(groupBy(items, getKey).values(), group => group[0]);
}
