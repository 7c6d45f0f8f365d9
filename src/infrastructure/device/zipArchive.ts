import { listContents, unzip, zip } from 'react-native-zip-archive';
import type { ZipArchive } from '../../domain/ports/zipArchive';

export const zipArchive: ZipArchive = {
  async createArchive(sourceDirectory, archivePath) {
    await zip(sourceDirectory, archivePath);
  },
  listEntries: archivePath => listContents(archivePath),
  async extractEntries(archivePath, entryPaths, outputDirectory) {
    await unzip(archivePath, outputDirectory, { entries: entryPaths });
  },
};
