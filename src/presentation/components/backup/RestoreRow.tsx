import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../common/ActionSheet';
import { ListRow } from '../common/ListRow';
import { RestoreSheet } from './RestoreSheet';
import { TaskStatus } from './TaskStatus';
import { useRestore } from './useRestore';

export function RestoreRow(): ReactElement {
  const { t } = useTranslation();
  const { task, plan, openArchive, openClipboardText, confirmPlan, cancelPlan } = useRestore();
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={ArchiveRestore}
        title={t('backup.restore')}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      <TaskStatus task={task} />
      {isSourceSheetOpen && (
        <ActionSheet
          title={t('backup.restore')}
          actions={[
            { icon: FileArchive, label: t('backup.fromZip'), onPress: openArchive },
            { icon: ClipboardPaste, label: t('backup.fromText'), onPress: openClipboardText },
          ]}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {plan && (
        <RestoreSheet plan={plan} onConfirm={() => confirmPlan(plan)} onClose={cancelPlan} />
      )}
    </>
  );
}
