import { unzipSync, type Zippable, zipSync } from 'fflate';
import type { ZipArchive, ZipEntry } from '../../src/domain/ports/zipArchive';
import type { MemoryFileSystem } from './memoryFileSystem';

/** Reads and writes real zip files in `fileSystem`. */
export function createMemoryZipArchive(fileSystem: MemoryFileSystem): ZipArchive {
  return {
    async createArchive(sourceDirectory, archivePath) {
      const files: Zippable = {};
      for (const path of fileSystem.listFilePaths()) {
        if (path.startsWith(`${sourceDirectory}/`)) {
          files[path.slice(sourceDirectory.length + 1)] = await fileSystem.readBytes(path);
        }
      }
      fileSystem.putFile(archivePath, zipSync(files));
    },
    async listEntries(archivePath) {
      const entries: ZipEntry[] = [];
      unzipSync(await fileSystem.readBytes(archivePath), {
        filter: ({ name, originalSize }) => {
          entries.push({ path: name, size: originalSize, isDirectory: name.endsWith('/') });
          return false;
        },
      });
      return entries;
    },
    async extractEntries(archivePath, entryPaths, outputDirectory) {
      const files = unzipSync(await fileSystem.readBytes(archivePath), {
        filter: ({ name }) => entryPaths.includes(name),
      });
      for (const [entryPath, bytes] of Object.entries(files)) {
        if (entryPath.split('/').includes('..')) {
          throw new Error(`ERR_UNSAFE_PATH: ${entryPath}`);
        }
        fileSystem.putFile(`${outputDirectory}/${entryPath}`, bytes);
      }
    },
  };
}
