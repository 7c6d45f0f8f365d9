import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import type { Session } from '../../store/session';

/**
 * Saves `entry` and releases the photos that its previous version alone referred to.
 * Resolves to whether the entry is in storage. A failed write stays queued for the retry banner.
 */
export function saveDiaryEntry(session: Session, entry: DiaryEntry): Promise<boolean> {
  session.stores.diaryEntries.saveRecord(entry).releasePhotos();
  return session.flushWrites();
}
