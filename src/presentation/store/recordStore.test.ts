import { createDiaryEntry } from '../../../test/support/diary';
import { createRecordStore } from './recordStore';

test('a change releases only the photos that it removed', () => {
  const entry = createDiaryEntry({ photoNames: ['kept.jpg', 'removed.jpg'] });
  const deleteUnusedPhotos = jest.fn();
  const store = createRecordStore('diaryEntries', {
    repository: { initialData: { diaryEntries: [entry] }, enqueueChanges: jest.fn() },
    flushWrites: jest.fn(),
    deleteUnusedPhotos,
  });

  store.saveRecord({ ...entry, photoNames: ['kept.jpg'] }).releasePhotos();

  expect(deleteUnusedPhotos).toHaveBeenCalledWith(['removed.jpg']);
});
