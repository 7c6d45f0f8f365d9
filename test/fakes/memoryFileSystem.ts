import { strToU8 } from 'fflate';
import { getFileName, getParentDirectory } from '../../src/data/files/paths';
import type { FileSystem } from '../../src/domain/ports/fileSystem';

/** Maps each path to its file contents, or to null for a directory. */
export type FileTree = Map<string, Uint8Array | null>;

export interface MemoryFileSystem extends FileSystem {
  listFilePaths(): string[];
  /** Writes a file as a native library would, creating its parent directories. */
  putFile(path: string, bytes: Uint8Array): void;
}

/** Follows the stricter platform wherever they differ: copying onto an existing file rejects. */
export function createMemoryFileSystem(
  tree: FileTree = new Map(),
  onChange?: () => void,
): MemoryFileSystem {
  function setNode(path: string, node: Uint8Array | null): void {
    for (let parent = getParentDirectory(path); parent; parent = getParentDirectory(parent)) {
      tree.set(parent, null);
    }
    tree.set(path, node);
    onChange?.();
  }

  function assertPathExists(path: string): void {
    if (!tree.has(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  function readFile(path: string): Uint8Array {
    const bytes = tree.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return bytes;
  }

  function writeFile(path: string, bytes: Uint8Array): void {
    assertPathExists(getParentDirectory(path));
    setNode(path, bytes);
  }

  function copyFile(sourcePath: string, targetPath: string): void {
    if (tree.has(targetPath)) {
      throw new Error(`EEXIST: ${targetPath}`);
    }
    writeFile(targetPath, readFile(sourcePath));
  }

  function deletePath(path: string): void {
    assertPathExists(path);
    [...tree.keys()]
      .filter(key => key === path || key.startsWith(`${path}/`))
      .forEach(key => tree.delete(key));
    onChange?.();
  }

  ['/documents', '/cache', '/tmp'].forEach(directory => tree.set(directory, null));
  return {
    documentDirectory: '/documents',
    cacheDirectory: '/cache',
    temporaryDirectory: '/tmp',
    listFilePaths: () => [...tree.keys()].filter(path => tree.get(path)),
    putFile: setNode,
    getFileUri: path => `file://${path}`,
    hasPath: async path => tree.has(path),
    async listDirectory(path) {
      assertPathExists(path);
      return [...tree.keys()].filter(key => getParentDirectory(key) === path).map(getFileName);
    },
    createDirectory: async path => setNode(path, null),
    getFileSize: async path => readFile(path).length,
    getFreeSpace: async () => 64e9,
    readBytes: async path => readFile(path),
    writeText: async (path, text) => writeFile(path, strToU8(text)),
    copyFile: async (sourcePath, targetPath) => copyFile(sourcePath, targetPath),
    async moveFile(sourcePath, targetPath) {
      copyFile(sourcePath, targetPath);
      deletePath(sourcePath);
    },
    deletePath: async path => deletePath(path),
  };
}
