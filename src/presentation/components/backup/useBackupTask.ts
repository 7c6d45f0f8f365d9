import { useState } from 'react';
import { BackupError, type BackupFailure } from '../../../data/backup/backupError';

type TaskName = 'backup' | 'open' | 'restore' | 'erase';

export interface TaskProgress {
  taskName: TaskName;
  /** 0–1, where it is known. */
  share?: number;
}

export interface TaskError {
  taskName: TaskName;
  failure: BackupFailure | 'unexpected';
}

export interface BackupTask {
  progress?: TaskProgress;
  error?: TaskError;
  /** Shows progress while `task` runs, and its error if it rejects. */
  runTask(
    taskName: TaskName,
    task: (reportShare: (share: number) => void) => Promise<void>,
  ): Promise<void>;
}

export function useBackupTask(): BackupTask {
  const [state, setState] = useState<Pick<BackupTask, 'progress' | 'error'>>({});
  return {
    ...state,
    async runTask(taskName, task) {
      setState({ progress: { taskName } });
      try {
        await task(share => setState({ progress: { taskName, share } }));
        setState({});
      } catch (error) {
        setState({
          error: { taskName, failure: error instanceof BackupError ? error.failure : 'unexpected' },
        });
      }
    },
  };
}
