import { getFileName } from '../../src/data/files/paths';
import type { DocumentPicker } from '../../src/domain/ports/documentPicker';
import type { ImagePicker } from '../../src/domain/ports/imagePicker';
import { copyPickedFile } from '../../test/fakes/fakeDocumentPicker';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';

/** Opens the browser's file chooser. Resolves to undefined when the user cancels. */
async function chooseFile(accept: string): Promise<Uint8Array | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept });
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && new Uint8Array(await file.arrayBuffer());
}

export function createBrowserImagePicker(fileSystem: MemoryFileSystem): ImagePicker {
  return {
    async pickImage() {
      const bytes = await chooseFile('image/*');
      if (!bytes) {
        return { status: 'cancelled' };
      }
      const path = `${fileSystem.temporaryDirectory}/${crypto.randomUUID()}.jpg`;
      fileSystem.putFile(path, bytes);
      return { status: 'picked', uri: fileSystem.getFileUri(path) };
    },
  };
}

export function createBrowserDocumentPicker(fileSystem: MemoryFileSystem): DocumentPicker {
  return {
    async pickFile(maxByteCount) {
      const bytes = await chooseFile('');
      if (!bytes) {
        return { status: 'cancelled' };
      }
      return copyPickedFile(fileSystem, bytes, maxByteCount);
    },
    async saveFile({ path }) {
      const attributes = { href: fileSystem.getFileUri(path), download: getFileName(path) };
      Object.assign(document.createElement('a'), attributes).click();
      return 'saved';
    },
  };
}
