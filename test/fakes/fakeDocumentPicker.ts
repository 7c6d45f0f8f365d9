import { getFileName } from '../../src/data/files/paths';
import type { DocumentPicker, DocumentPickResult } from '../../src/domain/ports/documentPicker';
import type { MemoryFileSystem } from './memoryFileSystem';

export interface FakeDocumentPicker extends DocumentPicker {
  /** Queues the file that the user picks next. With an empty queue the user cancels. */
  enqueueFile(bytes: Uint8Array): void;
  savedFiles: { fileName: string; bytes: Uint8Array }[];
}

let pickCount = 0;

/** Applies the size checks of DocumentPicker.pickFile and copies `bytes` into the cache. */
export function copyPickedFile(
  fileSystem: MemoryFileSystem,
  bytes: Uint8Array,
  maxByteCount: number,
): DocumentPickResult {
  if (bytes.length === 0 || bytes.length > maxByteCount) {
    return { status: bytes.length === 0 ? 'empty' : 'tooLarge' };
  }
  const path = `${fileSystem.cacheDirectory}/picked-${++pickCount}/import`;
  fileSystem.putFile(path, bytes);
  return { status: 'picked', path };
}

export function createFakeDocumentPicker(fileSystem: MemoryFileSystem): FakeDocumentPicker {
  const queuedFiles: Uint8Array[] = [];
  const savedFiles: FakeDocumentPicker['savedFiles'] = [];
  return {
    savedFiles,
    enqueueFile: bytes => queuedFiles.push(bytes),
    async pickFile(maxByteCount) {
      const bytes = queuedFiles.shift();
      if (!bytes) {
        return { status: 'cancelled' };
      }
      return copyPickedFile(fileSystem, bytes, maxByteCount);
    },
    async saveFile({ path }) {
      savedFiles.push({ fileName: getFileName(path), bytes: await fileSystem.readBytes(path) });
      return 'saved';
    },
  };
}
