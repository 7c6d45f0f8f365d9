import { createStore, get, set } from 'idb-keyval';
import { memoizeByReference } from '../../src/domain/common/memoize';
import {
  createMemoryFileSystem,
  type FileTree,
  type MemoryFileSystem,
} from '../../test/fakes/memoryFileSystem';

const TREE_KEY = 'tree';
const store = createStore('nibwise-files', 'values');
const getObjectUrl = memoizeByReference((bytes: Uint8Array) =>
  URL.createObjectURL(new Blob([bytes.slice()])),
);

/** An in-memory file system that is mirrored to IndexedDB, so that it survives a reload. */
export async function createBrowserFileSystem(): Promise<MemoryFileSystem> {
  const tree: FileTree = (await get(TREE_KEY, store)) ?? new Map();
  return {
    ...createMemoryFileSystem(tree, () => set(TREE_KEY, tree, store)),
    getFileUri: path => getObjectUrl(tree.get(path) ?? new Uint8Array()),
  };
}
