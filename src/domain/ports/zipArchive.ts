export interface ZipEntry {
  path: string;
  /** Uncompressed size in bytes, as the archive's header states it. */
  size: number;
  isDirectory: boolean;
}

export interface ZipArchive {
  /** Puts the contents of `sourceDirectory` at the root of a new archive. */
  createArchive(sourceDirectory: string, archivePath: string): Promise<void>;
  /** Rejects when `archivePath` is not a readable zip file. */
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  /** Can leave earlier entries in `outputDirectory` when it rejects. */
  extractEntries(archivePath: string, entryPaths: string[], outputDirectory: string): Promise<void>;
}
