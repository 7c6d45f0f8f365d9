import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { getFileName } from '../../data/files/paths';
import type { DocumentPicker } from '../../domain/ports/documentPicker';
import { convertPathToUri, convertUriToPath } from './fileUri';

/** Resolves to the first selected document, or to undefined when the user cancels. */
async function awaitSelection<Document>(
  selection: Promise<Document[]>,
): Promise<Document | undefined> {
  try {
    return (await selection)[0];
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

export const documentPicker: DocumentPicker = {
  async pickFile(maxByteCount) {
    // Providers label CSV and zip files inconsistently, so every type is allowed.
    const selectedFile = await awaitSelection(pick());
    if (!selectedFile) {
      return { status: 'cancelled' };
    }
    if (selectedFile.size === 0) {
      return { status: 'empty' };
    }
    if (selectedFile.size !== null && selectedFile.size > maxByteCount) {
      return { status: 'tooLarge' };
    }
    const [copy] = await keepLocalCopy({
      files: [{ uri: selectedFile.uri, fileName: 'import' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') {
      throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    }
    return { status: 'picked', path: convertUriToPath(copy.localUri) };
  },

  async saveFile({ path, mimeType }) {
    const savedFile = await awaitSelection(
      saveDocuments({
        sourceUris: [convertPathToUri(path)],
        fileName: getFileName(path),
        mimeType,
        copy: true,
      }),
    );
    if (savedFile?.error) {
      throw new Error(`saveDocuments failed: ${savedFile.error}`);
    }
    return savedFile ? 'saved' : 'cancelled';
  },
};
