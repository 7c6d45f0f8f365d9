import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseBackup } from '../../../data/backup/backupDocument';
import { pickBackupArchive } from '../../../data/backup/pickBackupArchive';
import type { OpenedBackup } from '../../../data/backup/readBackupArchive';
import { planRestore, restoreBackup, type RestorePlan } from '../../../data/backup/restoreBackup';
import { createWorkDirectory, deleteWorkDirectories } from '../../../data/files/workDirectory';
import { resolveLanguage } from '../../../domain/entities/settings';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useReloadSession, useSession } from '../../store/contexts';
import { type BackupTask, useBackupTask } from './useBackupTask';

export interface Restore {
  task: BackupTask;
  /** A validated backup that awaits the user's confirmation. */
  plan?: RestorePlan;
  openArchive(): void;
  openClipboardText(): void;
  confirmPlan(plan: RestorePlan): void;
  cancelPlan(): void;
}

export function useRestore(): Restore {
  const { t } = useTranslation();
  const { services, repository, photoStore, flushWrites } = useSession();
  const reloadSession = useReloadSession();
  const { showMessage, dismissMessage } = useSnackbar();
  const task = useBackupTask();
  const [plan, setPlan] = useState<RestorePlan>();

  function openBackup(readBackup: () => Promise<OpenedBackup | undefined>): void {
    // An Undo must not change the data between the comparison and the restore.
    dismissMessage();
    task.runTask('open', async () => {
      const backup = await readBackup();
      setPlan(backup && planRestore(backup, await photoStore.listPhotoNames()));
    });
  }

  async function readArchive(): Promise<OpenedBackup | undefined> {
    // Frees the space of earlier exports and cancelled restores.
    await deleteWorkDirectories(services.fileSystem);
    return pickBackupArchive(services, await createWorkDirectory(services));
  }

  async function readClipboardText(): Promise<OpenedBackup> {
    return { ...parseBackup(await services.clipboard.readText()), photoPathsByName: new Map() };
  }

  function confirmPlan(confirmedPlan: RestorePlan): void {
    setPlan(undefined);
    task.runTask('restore', async () => {
      await flushWrites();
      await restoreBackup(services, repository.generationId, confirmedPlan);
      await reloadSession();
      const [{ language }] = confirmedPlan.userData.settings;
      showMessage(
        t('backup.restored', {
          lng: resolveLanguage(language, services.deviceLocale.getLanguageTags()),
        }),
      );
    });
  }

  return {
    task,
    plan,
    openArchive: () => openBackup(readArchive),
    openClipboardText: () => openBackup(readClipboardText),
    confirmPlan,
    cancelPlan: () => setPlan(undefined),
  };
}
