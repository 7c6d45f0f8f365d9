import { useState } from 'react';
import { BackupError, type BackupFailure } from '../../../data/backup/backupError';

type TaskName = 'backup' | 'open' | 'restore' | 'erase';

interface TaskProgress {
  taskName: TaskName;
  /** 0–1, where it is known. */
  completedFraction?: number;
}

interface TaskError {
  taskName: TaskName;
  failure: BackupFailure | 'unexpected';
}

export interface BackupTask {
  progress?: TaskProgress;
  error?: TaskError;
  /** Shows progress while `task` runs, and its error if it rejects. */
  runTask(
    taskName: TaskName,
    task: (reportProgress: (completedFraction: number) => void) => Promise<void>,
  ): Promise<void>;
}

export function useBackupTask(): BackupTask {
  const [state, setState] = useState<Pick<BackupTask, 'progress' | 'error'>>({});
  return {
    ...state,
    async runTask(taskName, task) {
      setState({ progress: { taskName } });
      try {
        await task(completedFraction => setState({ progress: { taskName, completedFraction } }));
        setState({});
      } catch (error) {
        setState({
          error: { taskName, failure: error instanceof BackupError ? error.failure : 'unexpected' },
        });
      }
    },
  };
}
