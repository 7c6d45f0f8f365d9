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

/** Runs `task` in a new work directory, and deletes the directory when the task settles. */
export async function runInWorkDirectory<Result>(
  services: Pick<Services, 'fileSystem' | 'idGenerator'>,
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createWorkDirectory(services);
  try {
    return await task(directory);
  } finally {
    await services.fileSystem.deletePath(directory);
  }
}
