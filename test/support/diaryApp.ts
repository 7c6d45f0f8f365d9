import { screen } from '@testing-library/react-native';
import { getFileName } from '../../src/data/files/paths';
import { createFakeServices } from '../fakes/fakeServices';
import { createDiaryEntry, seedPhotos } from './diary';
import { pressButtons } from './queries';
import { advanceTime, renderApp } from './renderApp';
import { readUserData } from './storage';

export async function openDiary(diaryEntries = [], { userData, ...options } = {}) {
  const app = await renderApp({
    initialRoute: 'Ideas',
    userData: { diaryEntries, ...userData },
    ...options,
  });
  await app.user.press(screen.getByRole('radio', { name: 'Diary' }));
  await advanceTime(0);
  return app;
}

/** Opens a stored entry that has `photoCount` photos. */
export async function openDiaryEntry({ photoCount = 2, fields = {}, ...options } = {}) {
  const services = createFakeServices();
  const photoNames = await seedPhotos(services, Array(photoCount).fill('#FFDD3C'));
  const entry = createDiaryEntry({ photoNames, ...fields });
  const { user } = await openDiary([entry], { services, ...options });
  await pressButtons(user, /^Lemons/);
  return { user, services, entry };
}

export async function readDiaryEntries(services) {
  return (await readUserData(services)).diaryEntries;
}

/** Returns the distinct names of all files. A thumbnail has the name of its photo. */
export function listFileNames({ fileSystem }) {
  return [...new Set(fileSystem.listFilePaths().map(getFileName))];
}
