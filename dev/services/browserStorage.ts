import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/domain/ports/keyValueStorage';

const store = createStore('nibwise-records', 'values');

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys, store);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  setMany: entries => setMany(Object.entries(entries), store),
  removeMany: removedKeys => delMany(removedKeys, store),
};
