import type { FileSystem } from '../../domain/ports/fileSystem';

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export async function deletePathIfPresent(fileSystem: FileSystem, path: string): Promise<void> {
  if (await fileSystem.hasPath(path)) {
    await fileSystem.deletePath(path);
  }
}
