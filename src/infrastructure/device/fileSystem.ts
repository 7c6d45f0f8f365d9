import * as nativeFs from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import type { FileSystem } from '../../domain/ports/fileSystem';
import { convertPathToUri } from './fileUri';

export const fileSystem: FileSystem = {
  documentDirectory: nativeFs.DocumentDirectoryPath,
  cacheDirectory: nativeFs.CachesDirectoryPath,
  // iOS reports this directory with a trailing slash.
  temporaryDirectory: nativeFs.TemporaryDirectoryPath.replace(/\/$/, ''),
  getFileUri: convertPathToUri,
  hasPath: path => nativeFs.exists(path),
  listDirectory: path => nativeFs.readdir(path),
  createDirectory: path => nativeFs.mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  getFileSize: async path => (await nativeFs.stat(path)).size,
  getFreeSpace: async () => (await nativeFs.getFSInfo()).freeSpace,
  readBytes: async path => toByteArray(await nativeFs.readFile(path, 'base64')),
  writeText: (path, text) => nativeFs.writeFile(path, text, 'utf8'),
  copyFile: (sourcePath, targetPath) => nativeFs.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => nativeFs.moveFile(sourcePath, targetPath),
  deletePath: path => nativeFs.unlink(path),
};
