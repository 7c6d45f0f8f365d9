import type { FileSystem } from '../../domain/ports/fileSystem';
import { deletePathIfPresent } from '../files/paths';

/** The picker's files: a fixed prefix on Android, and a UUID with an image extension on iOS. */
const PICKER_FILE_NAME = /^rn_image_picker_lib_temp_|^[0-9a-f-]{36}\.(jpg|png|gif)$/i;

/** Deletes every file of the image picker and encoder, including those they never reported. */
export async function deleteTemporaryImages(fileSystem: FileSystem): Promise<void> {
  const { cacheDirectory, temporaryDirectory } = fileSystem;
  const fileNames = await fileSystem.listDirectory(temporaryDirectory);
  const pickerPaths = fileNames
    .filter(name => PICKER_FILE_NAME.test(name))
    .map(name => `${temporaryDirectory}/${name}`);
  const paths = [...pickerPaths, `${cacheDirectory}/ImageManipulator`];
  await Promise.all(paths.map(path => deletePathIfPresent(fileSystem, path)));
}
