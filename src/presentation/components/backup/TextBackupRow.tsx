import ClipboardCopy from 'lucide-react-native/icons/clipboard-copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { copyBackupText } from '../../../data/backup/copyBackupText';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { ListRow } from '../common/ListRow';
import { createSessionBackup } from './createSessionBackup';
import { TaskStatus } from './TaskStatus';
import { useBackupTask } from './useBackupTask';

export function TextBackupRow(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { showMessage } = useSnackbar();
  const task = useBackupTask();

  async function copyBackup(): Promise<void> {
    await copyBackupText(session.services.clipboard, createSessionBackup(session));
    showMessage(t('common.copied'));
  }

  return (
    <>
      <ListRow
        icon={ClipboardCopy}
        title={t('backup.copyText')}
        subtitle={t('backup.copyTextHint')}
        onPress={() => task.runTask('backup', copyBackup)}
      />
      <TaskStatus task={task} />
    </>
  );
}
