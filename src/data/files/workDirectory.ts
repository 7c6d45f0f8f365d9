import type { FileSystem } from '../../domain/ports/fileSystem';
import type { Services } from '../../domain/ports/services';
import { deletePathIfPresent } from './paths';

function getWorkRoot(fileSystem: FileSystem): string {
  return `${fileSystem.cacheDirectory}/work`;
}

/** Creates an empty cache directory for exports and staging. It is deleted at the next launch at the latest. */
export async function createWorkDirectory({
  fileSystem,
  idGenerator,
}: Pick<Services, 'fileSystem' | 'idGenerator'>): Promise<string> {
  const directory = `${getWorkRoot(fileSystem)}/${idGenerator.generateId()}`;
  await fileSystem.createDirectory(directory);
  return directory;
}

export function deleteWorkDirectories(fileSystem: FileSystem): Promise<void> {
  return deletePathIfPresent(fileSystem, getWorkRoot(fileSystem));
}
