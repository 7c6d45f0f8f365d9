import type { KeyValueStorage } from '../../domain/ports/keyValueStorage';
import { createTaskQueue } from '../files/taskQueue';

/** Buffers writes by key. A write stays buffered until storage has accepted it. */
export interface WriteQueue {
  /** A null `value` deletes the key. */
  enqueueWrite(key: string, value: string | null): void;
  /** Stores the buffered writes. When it rejects, the next call retries them. */
  flushWrites(): Promise<void>;
}

export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  const pendingWrites = new Map<string, string | null>();
  const enqueueTask = createTaskQueue();

  async function storePendingWrites(): Promise<void> {
    const batch = new Map(pendingWrites);
    const entries: Record<string, string> = {};
    const deletedKeys: string[] = [];
    batch.forEach((value, key) => {
      if (value === null) {
        deletedKeys.push(key);
      } else {
        entries[key] = value;
      }
    });
    if (deletedKeys.length < batch.size) {
      await storage.setMany(entries);
    }
    if (deletedKeys.length > 0) {
      await storage.removeMany(deletedKeys);
    }
    batch.forEach((value, key) => {
      // A key that changed again during this batch stays pending.
      if (pendingWrites.get(key) === value) {
        pendingWrites.delete(key);
      }
    });
  }

  return {
    enqueueWrite: (key, value) => pendingWrites.set(key, value),
    flushWrites: () => enqueueTask(storePendingWrites),
  };
}
