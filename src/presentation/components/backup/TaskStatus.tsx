import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { ModalLayer } from '../common/ModalLayer';
import { Notice } from '../common/Notice';
import type { BackupTask } from './useBackupTask';

interface TaskStatusProps {
  task: BackupTask;
}

/** Blocks the app while `task` runs, and shows its error below the row that started it. */
export function TaskStatus({ task: { progress, error } }: TaskStatusProps): ReactElement | null {
  const { t } = useTranslation();
  if (error) {
    return (
      <Box paddingHorizontal="m" paddingBottom="m">
        <Notice
          tone="error"
          title={t(`backup.failed.${error.taskName}`)}
          message={t(`backup.errors.${error.failure}`)}
        />
      </Box>
    );
  }
  if (!progress) {
    return null;
  }
  return (
    <Portal>
      <ModalLayer alignItems="center" justifyContent="center" padding="xl">
        <Card width="100%" maxWidth={300} borderRadius="sheet" backgroundColor="surfaceModal">
          <LoadingState message={t(`backup.progress.${progress.taskName}`)} />
          {progress.share !== undefined && (
            <Box width={`${progress.share * 100}%`} height={4} backgroundColor="accent" />
          )}
        </Card>
      </ModalLayer>
    </Portal>
  );
}
