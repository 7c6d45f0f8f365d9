import { DEFAULT_SETTINGS } from '../../domain/entities/settings';
import type { Services } from '../../domain/ports/services';
import { getPhotoDirectory } from '../photos/photoStore';
import { replaceGeneration } from '../storage/generations';
import { collectPhotoNames, filterPhotoNames, type UserData } from '../storage/recordTypes';
import type { OpenedBackup } from './readBackupArchive';

export interface RestorePlan extends OpenedBackup {
  /** The data as it will be after the restore. */
  userData: UserData;
  /** Photos on this device that the restored data does not refer to. */
  lostPhotoCount: number;
}

/** A photo that the backup names and lacks is kept if it is among `localPhotoNames`, and dropped otherwise. */
export function planRestore(backup: OpenedBackup, localPhotoNames: readonly string[]): RestorePlan {
  const availableNames = new Set([...backup.photoPathsByName.keys(), ...localPhotoNames]);
  const settings = {
    ...(backup.userData.settings[0] ?? DEFAULT_SETTINGS),
    // Consent to AI is given on the device, and never taken from a file.
    aiEnabled: false,
    onboardingDone: true,
    lastBackupAt: backup.createdAt,
  };
  const userData = filterPhotoNames({ ...backup.userData, settings: [settings] }, availableNames);
  const keptNames = collectPhotoNames(userData);
  return {
    ...backup,
    userData,
    lostPhotoCount: localPhotoNames.filter(photoName => !keptNames.has(photoName)).length,
  };
}

/** Replaces all data with the plan's in one step. When it rejects, nothing has changed. */
export function restoreBackup(
  services: Services,
  currentGenerationId: string,
  { userData, photoPathsByName }: RestorePlan,
): Promise<void> {
  const { fileSystem } = services;
  const localDirectory = getPhotoDirectory(fileSystem, currentGenerationId);
  return replaceGeneration(services, currentGenerationId, userData, async photoDirectory => {
    for (const photoName of collectPhotoNames(userData)) {
      const extractedPath = photoPathsByName.get(photoName);
      const targetPath = `${photoDirectory}/${photoName}`;
      if (extractedPath) {
        await fileSystem.moveFile(extractedPath, targetPath);
      } else {
        await fileSystem.copyFile(`${localDirectory}/${photoName}`, targetPath);
      }
    }
  });
}
