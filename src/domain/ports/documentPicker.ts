/** A file in the cache directory. The last segment of `path` is the name that the user sees. */
export interface ExportedFile {
  path: string;
  mimeType: string;
}

export type DocumentPickResult =
  /** `path` is a copy, alone in a new cache directory that the caller deletes. */
  { status: 'picked'; path: string } | { status: 'cancelled' | 'empty' | 'tooLarge' };

export interface DocumentPicker {
  /** A file whose reported size exceeds `maxByteCount` is not copied. Some providers report none. */
  pickFile(maxByteCount: number): Promise<DocumentPickResult>;
  /** Resolves to 'saved' only when the copy has been written. Rejects when writing fails. */
  saveFile(file: ExportedFile): Promise<'saved' | 'cancelled'>;
}
