import Archive from 'lucide-react-native/icons/archive';
import FolderDown from 'lucide-react-native/icons/folder-down';
import ImageOff from 'lucide-react-native/icons/image-off';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type BackupArchive, writeBackupArchive } from '../../../data/backup/writeBackupArchive';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { ActionSheet } from '../common/ActionSheet';
import { ListRow } from '../common/ListRow';
import { createSessionBackup } from './createSessionBackup';
import { TaskStatus } from './TaskStatus';
import { useBackupTask } from './useBackupTask';

export function ZipBackupRow(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const session = useSession();
  const { lastBackupAt } = useSettings();
  const updateSettings = useUpdateSettings();
  const requestConfirmation = useConfirmation();
  const { showMessage } = useSnackbar();
  const task = useBackupTask();
  const [readyArchive, setReadyArchive] = useState<BackupArchive>();
  const { services, repository } = session;

  function confirmMissingPhotos(count: number): Promise<boolean> {
    return requestConfirmation({
      icon: ImageOff,
      title: t('backup.unreadablePhotos.title', { count }),
      message: t('backup.unreadablePhotos.message'),
      confirmLabel: t('backup.unreadablePhotos.confirm'),
    });
  }

  async function prepareArchive(
    reportProgress: (completedFraction: number) => void,
  ): Promise<void> {
    const archive = await writeBackupArchive(
      services,
      repository.generationId,
      createSessionBackup(session),
      reportProgress,
    );
    if (
      archive.unreadablePhotoCount === 0 ||
      (await confirmMissingPhotos(archive.unreadablePhotoCount))
    ) {
      setReadyArchive(archive);
    }
  }

  function recordBackup({ createdAt }: BackupArchive): void {
    updateSettings({ lastBackupAt: createdAt });
    showMessage(t('backup.saved'));
  }

  async function saveArchive(archive: BackupArchive): Promise<void> {
    if ((await services.documentPicker.saveFile(archive)) === 'saved') {
      recordBackup(archive);
    }
  }

  async function shareArchive(archive: BackupArchive): Promise<void> {
    const outcome = await services.share.shareFile(archive);
    if (outcome === 'completed') {
      recordBackup(archive);
    } else if (outcome === 'unknown') {
      showMessage(t('backup.shareUnconfirmed'));
    }
  }

  return (
    <>
      <ListRow
        icon={Archive}
        title={t('backup.zip')}
        subtitle={
          lastBackupAt
            ? t('backup.lastBackup', { date: formatDate(new Date(lastBackupAt)) })
            : t('backup.noBackup')
        }
        onPress={() => task.runTask('backup', prepareArchive)}
      />
      <TaskStatus task={task} />
      {readyArchive && (
        <ActionSheet
          title={t('backup.ready')}
          actions={[
            {
              icon: FolderDown,
              label: t('backup.saveFile'),
              onPress: () => task.runTask('backup', () => saveArchive(readyArchive)),
            },
            // Sharing does not block the app: some Android receivers never report back.
            {
              icon: Share,
              label: t('common.share'),
              onPress: () =>
                shareArchive(readyArchive).catch(() => showMessage(t('common.shareFailed'))),
            },
          ]}
          onClose={() => setReadyArchive(undefined)}
        />
      )}
    </>
  );
}
