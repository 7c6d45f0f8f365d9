import { formatLocalDate } from '../../domain/common/localDate';
import type { ExportedFile } from '../../domain/ports/documentPicker';
import type { Services } from '../../domain/ports/services';
import { deletePathIfPresent, getParentDirectory } from '../files/paths';
import { createWorkDirectory } from '../files/workDirectory';
import type { ExportFormat } from './collectionExport';
import { type ImportFailure, MAX_COLLECTION_BYTE_COUNT } from './importFailure';

export type TextResult = { text: string } | ImportFailure;

/** Excel reads a CSV file as UTF-8 only when it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

const FILE_TYPES: Record<ExportFormat, { extension: string; mimeType: string }> = {
  csv: { extension: 'csv', mimeType: 'text/csv' },
  text: { extension: 'txt', mimeType: 'text/plain' },
};

function decodeText(bytes: Uint8Array): TextResult {
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { cause: 'notUtf8' };
  }
}

/** Reads the file that the user picks and deletes its copy. Resolves to undefined on cancellation. */
export async function pickCollectionFile({
  documentPicker,
  fileSystem,
}: Pick<Services, 'documentPicker' | 'fileSystem'>): Promise<TextResult | undefined> {
  const result = await documentPicker.pickFile(MAX_COLLECTION_BYTE_COUNT);
  if (result.status !== 'picked') {
    return result.status === 'cancelled' ? undefined : { cause: result.status };
  }
  try {
    if ((await fileSystem.getFileSize(result.path)) > MAX_COLLECTION_BYTE_COUNT) {
      return { cause: 'tooLarge' };
    }
    return decodeText(await fileSystem.readBytes(result.path));
  } finally {
    await deletePathIfPresent(fileSystem, getParentDirectory(result.path));
  }
}

/** Writes `text` to a dated file in a new work directory. */
export async function writeCollectionFile(
  services: Pick<Services, 'clock' | 'fileSystem' | 'idGenerator'>,
  format: ExportFormat,
  text: string,
): Promise<ExportedFile> {
  const { extension, mimeType } = FILE_TYPES[format];
  const date = formatLocalDate(services.clock.getCurrentDate());
  const path = `${await createWorkDirectory(services)}/nibwise-markers-${date}.${extension}`;
  await services.fileSystem.writeText(path, BYTE_ORDER_MARK + text);
  return { path, mimeType };
}
