import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../../domain/ports/keyValueStorage';

/** SQLite before Android 12 accepts at most 999 variables in one statement. */
const MAX_BATCH_SIZE = 500;

const database = createAsyncStorage('nibwise');

function splitIntoBatches<Item>(items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / MAX_BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * MAX_BATCH_SIZE, (batchIndex + 1) * MAX_BATCH_SIZE),
  );
}

export const keyValueStorage: KeyValueStorage = {
  getAllKeys: () => database.getAllKeys(),
  async getMany(keys) {
    const values: Record<string, string | null> = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(values, await database.getMany(batch));
    }
    return values;
  },
  async setMany(entries) {
    for (const batch of splitIntoBatches(Object.entries(entries))) {
      await database.setMany(Object.fromEntries(batch));
    }
  },
  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await database.removeMany(batch);
    }
  },
};
