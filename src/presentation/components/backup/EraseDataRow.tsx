import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { eraseUserData } from '../../../data/storage/eraseUserData';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useReloadSession, useSession } from '../../store/contexts';
import { ListRow } from '../common/ListRow';
import { TaskStatus } from './TaskStatus';
import { useBackupTask } from './useBackupTask';

export function EraseDataRow(): ReactElement {
  const { t } = useTranslation();
  const { services, repository, flushWrites } = useSession();
  const reloadSession = useReloadSession();
  const requestConfirmation = useConfirmation();
  const { showMessage, dismissMessage } = useSnackbar();
  const task = useBackupTask();

  async function eraseAndReload(): Promise<void> {
    dismissMessage();
    await flushWrites();
    // A snackbar outlives the reload, which closes this screen once the records are gone.
    await eraseUserData(services, repository.generationId).catch(() =>
      showMessage(t('backup.failed.erase')),
    );
    await reloadSession();
  }

  async function confirmErase(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: Trash,
      title: t('backup.erase.title'),
      message: t('backup.erase.message'),
      confirmLabel: t('backup.erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await task.runTask('erase', eraseAndReload);
    }
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('backup.erase.row')}
        trailing={null}
        isDestructive
        onPress={confirmErase}
      />
      <TaskStatus task={task} />
    </>
  );
}
