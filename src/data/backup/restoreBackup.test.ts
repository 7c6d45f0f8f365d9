import { strToU8, zipSync } from 'fflate';
import { FAULT_MODES, injectFaults } from '../../../test/support/faultInjection';
import { createOwnedMarker } from '../../../test/support/markers';
import {
  createVersion1Services,
  readDeviceContents,
  VERSION_1_DOCUMENT,
} from '../../../test/support/version1Fixtures';
import { openSession } from '../../presentation/store/session';
import { createWorkDirectory } from '../files/workDirectory';
import { parseBackup } from './backupDocument';
import { readBackupArchive } from './readBackupArchive';
import { planRestore, restoreBackup } from './restoreBackup';

/** Brings one new photo, refers to the diary photos on the device, and drops the rest. */
const NEW_ARCHIVE = zipSync({
  'data.json': strToU8(
    JSON.stringify({
      ...VERSION_1_DOCUMENT,
      ownedMarkers: [createOwnedMarker('copic-ciao:E00', { swatchPhotoName: 'new.jpg' })],
      palettes: [],
      recipes: [],
    }),
  ),
  'photos/new.jpg': Uint8Array.of(1, 2, 3),
});

/** Runs a restore under faults, restarts, and returns what the device then holds. */
async function restoreAndRestart(isFailing) {
  const services = createVersion1Services();
  const { repository, photoStore } = await openSession(services);
  const { faultyServices } = injectFaults(services, isFailing);
  services.fileSystem.putFile('/cache/backup.zip', NEW_ARCHIVE);

  async function runRestore() {
    const backup = await readBackupArchive(
      faultyServices,
      '/cache/backup.zip',
      await createWorkDirectory(faultyServices),
    );
    await restoreBackup(
      faultyServices,
      repository.generationId,
      planRestore(backup, await photoStore.listPhotoNames()),
    );
  }
  const [{ status }] = await Promise.allSettled([runRestore()]);

  await openSession(services);
  return {
    status,
    ...(await readDeviceContents(services)),
    keyCount: services.storage.values.size,
    fileCount: services.fileSystem.listFilePaths().length,
  };
}

test('a completed restore leaves other data than a failed one', async () => {
  const completedResult = await restoreAndRestart(() => false);
  const failedResult = await restoreAndRestart(() => true);

  expect(completedResult.userData).not.toEqual(failedResult.userData);
});

test.each(FAULT_MODES)('the data is wholly old or wholly new when $name', async ({ isFailing }) => {
  const countOperation = jest.fn(() => false);
  const expectedResults = {
    fulfilled: await restoreAndRestart(countOperation),
    rejected: await restoreAndRestart(() => true),
  };

  for (let faultIndex = 0; faultIndex < countOperation.mock.calls.length; faultIndex++) {
    const result = await restoreAndRestart(operation => isFailing(operation, faultIndex));

    expect(result).toEqual(expectedResults[result.status]);
  }
});

function planTextRestore(changes, localPhotoNames) {
  const backup = parseBackup(JSON.stringify({ ...VERSION_1_DOCUMENT, ...changes }));
  return planRestore({ ...backup, photoPathsByName: new Map() }, localPhotoNames);
}

test('never turns AI on', () => {
  const { userData } = planTextRestore(
    { settings: [{ ...VERSION_1_DOCUMENT.settings[0], aiEnabled: true }] },
    [],
  );

  expect(userData.settings).toMatchObject([{ aiEnabled: false }]);
});

test('drops the names of photos that are neither in the backup nor on the device', () => {
  const { userData } = planTextRestore({}, ['diary2.jpg']);

  expect(userData.diaryEntries).toMatchObject([{ photoNames: ['diary2.jpg'] }]);
});
