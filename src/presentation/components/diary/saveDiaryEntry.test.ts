import { createFakeServices } from '../../../../test/fakes/fakeServices';
import { createDiaryEntry, storeFlatPhoto } from '../../../../test/support/diary';
import { FAULT_MODES, injectFaults } from '../../../../test/support/faultInjection';
import { createFlatPng } from '../../../../test/support/images';
import { seedUserData } from '../../../../test/support/storage';
import { getPhotoDirectory } from '../../../data/photos/photoStore';
import { openSession } from '../../store/session';
import { saveDiaryEntry } from './saveDiaryEntry';

// The edit removes one photo, keeps one and adds two.
const OLD_VERSION = { title: 'Lemons', photoHexes: ['#AA0000', '#00AA00'] };
const NEW_VERSION = { title: 'Limes', photoHexes: ['#00AA00', '#0000AA', '#AAAA00'] };

/** Takes the editor's steps: stores each new photo, then saves. It stops at a failed photo. */
async function saveVersion(services, { title, photoHexes }, photoNamesByHex) {
  const session = await openSession(services);
  for (const hex of photoHexes) {
    photoNamesByHex[hex] ??= await storeFlatPhoto(session, hex);
    if (!photoNamesByHex[hex]) {
      return false;
    }
  }
  const photoNames = photoHexes.map(hex => photoNamesByHex[hex]);
  return saveDiaryEntry(session, createDiaryEntry({ title, photoNames }));
}

async function readStateAfterRestart(services) {
  const { fileSystem } = services;
  const { repository } = await openSession(services);
  const photoDirectory = getPhotoDirectory(fileSystem, repository.generationId);
  const entries = repository.initialData.diaryEntries;
  const photoNames = entries.flatMap(entry => entry.photoNames);
  return {
    titles: entries.map(({ title }) => title),
    photos: await Promise.all(
      photoNames.map(name => fileSystem.readBytes(`${photoDirectory}/${name}`)),
    ),
    fileCount: fileSystem.listFilePaths().length,
  };
}

function createExpectedState(version) {
  const photos = version?.photoHexes.map(createFlatPng) ?? [];
  return { titles: version ? [version.title] : [], photos, fileCount: photos.length };
}

/** Saves NEW_VERSION over `oldVersion`, if any, with the faults that `isFailing` selects. */
async function saveWithFaults(oldVersion, isFailing) {
  const services = createFakeServices();
  await seedUserData(services, {});
  const photoNamesByHex = {};
  if (oldVersion) {
    await saveVersion(services, oldVersion, photoNamesByHex);
  }
  const { faultyServices, operationNames } = injectFaults(services, isFailing);
  // openSession rejects when one of its reads fails.
  const isStored = await saveVersion(faultyServices, NEW_VERSION, photoNamesByHex).catch(
    () => false,
  );
  // Replaced photos are deleted in the background.
  await new Promise(setImmediate);
  return { isStored, operationNames, state: await readStateAfterRestart(services) };
}

beforeEach(() => {
  // Failed clean-ups are logged by design.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each([
  { action: 'creating an entry', oldVersion: undefined },
  { action: 'editing an entry', oldVersion: OLD_VERSION },
])('$action', ({ oldVersion }) => {
  test('stores the new version when no operation fails', async () => {
    const { state } = await saveWithFaults(oldVersion, () => false);

    expect(state).toEqual(createExpectedState(NEW_VERSION));
  });

  test.each(FAULT_MODES)(
    'is wholly old or wholly new after a restart when $name',
    async ({ isFailing }) => {
      const { operationNames } = await saveWithFaults(oldVersion, () => false);
      expect(operationNames).toEqual(
        expect.arrayContaining(['encodeImage', 'moveFile', 'setMany']),
      );

      for (const faultIndex of operationNames.keys()) {
        const { isStored, state } = await saveWithFaults(oldVersion, operation =>
          isFailing(operation, faultIndex),
        );

        const expectedState = createExpectedState(isStored ? NEW_VERSION : oldVersion);
        expect({ faultIndex, state }).toEqual({ faultIndex, state: expectedState });
      }
    },
  );
});
