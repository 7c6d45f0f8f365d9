import { createFakeServices } from '../../../test/fakes/fakeServices';
import {
  createVersion1Services,
  readDeviceContents,
  VERSION_1_ARCHIVE,
  VERSION_1_DOCUMENT,
  VERSION_1_FILES,
} from '../../../test/support/version1Fixtures';
import { pickBackupArchive } from './pickBackupArchive';
import { planRestore, restoreBackup } from './restoreBackup';

const expectedContents = {
  userData: Object.fromEntries(
    Object.entries(VERSION_1_DOCUMENT).filter(([, value]) => Array.isArray(value)),
  ),
  photos: Object.fromEntries(
    Object.entries(VERSION_1_FILES).filter(([path]) => path.endsWith('.jpg')),
  ),
};

test('opens version 1 storage whole', async () => {
  expect(await readDeviceContents(createVersion1Services())).toMatchObject(expectedContents);
});

test('restores a version 1 backup whole', async () => {
  const services = createFakeServices();
  services.documentPicker.enqueueFile(VERSION_1_ARCHIVE);

  await restoreBackup(
    services,
    'empty',
    planRestore(await pickBackupArchive(services, '/cache/output'), []),
  );

  expect(await readDeviceContents(services)).toMatchObject(expectedContents);
});
