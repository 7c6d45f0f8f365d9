import { Portal } from '@gorhom/portal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { LoadingState } from '../common/LoadingState';
import { ModalLayer } from '../common/ModalLayer';
import { Notice } from '../common/Notice';
import { ProgressBar } from '../common/ProgressBar';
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
  const message = t(`backup.progress.${progress.taskName}`);
  return (
    <Portal>
      <ModalLayer alignItems="center" justifyContent="center" padding="xl">
        <Card width="100%" maxWidth={300} borderRadius="sheet" backgroundColor="surfaceModal">
          <LoadingState message={message} />
          {progress.completedFraction !== undefined && (
            <Box paddingHorizontal="xl" paddingBottom="xl">
              <ProgressBar label={message} share={progress.completedFraction} />
            </Box>
          )}
        </Card>
      </ModalLayer>
    </Portal>
  );
}
