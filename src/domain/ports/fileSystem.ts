/** All paths are absolute and not percent-encoded. */
export interface FileSystem {
  /** Private and permanent. Its path can change between launches, so never store it. */
  documentDirectory: string;
  cacheDirectory: string;
  /** Equals cacheDirectory on Android. */
  temporaryDirectory: string;
  /** Returns a URI that an Image component can display. */
  getFileUri(path: string): string;
  hasPath(path: string): Promise<boolean>;
  /** Returns the names of the direct children. Rejects when `path` does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Creates `path` with its parents, if needed, and excludes it from the OS cloud backup. */
  createDirectory(path: string): Promise<void>;
  /** In bytes. */
  getFileSize(path: string): Promise<number>;
  /** In bytes. */
  getFreeSpace(): Promise<number>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Writes `text` as UTF-8. The parent directory must exist. */
  writeText(path: string, text: string): Promise<void>;
  /** The parent of `targetPath` must exist. Rejects on iOS when `targetPath` exists. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** The parent of `targetPath` must exist. Rejects on iOS when `targetPath` exists. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. Rejects when `path` does not exist. */
  deletePath(path: string): Promise<void>;
}
