import type { BackupDocument } from '../../../data/backup/backupDocument';
import type { Session } from '../../store/session';

/** Uses the data in memory, so that a backup also holds changes that storage has refused. */
export function createSessionBackup({ services, getUserData }: Session): BackupDocument {
  return { createdAt: services.clock.getCurrentDate().toISOString(), userData: getUserData() };
}
