import { strFromU8, unzipSync } from 'fflate';
import { createVersion1Services } from '../../../test/support/version1Fixtures';
import { readStoredData } from '../storage/readStoredData';
import { RECORD_TYPES } from '../storage/recordTypes';
import { parseRecordKey } from '../storage/storageKeys';
import { writeBackupArchive } from './writeBackupArchive';

async function writeArchive(services) {
  const { generationId, userData } = await readStoredData(services.storage);
  return writeBackupArchive(services, generationId, {
    createdAt: '2027-01-08T12:00:00.000Z',
    userData,
  });
}

test.each(RECORD_TYPES)('holds every stored record of type %s', async type => {
  const services = createVersion1Services();
  const storedRecords = [...services.storage.values]
    .filter(([key]) => parseRecordKey(key)?.type === type)
    .map(([, value]) => JSON.parse(value));

  const files = unzipSync(await services.fileSystem.readBytes((await writeArchive(services)).path));

  expect(storedRecords).not.toEqual([]);
  expect(JSON.parse(strFromU8(files['data.json']))[type]).toEqual(storedRecords);
});

test('leaves only the archive in the cache', async () => {
  const services = createVersion1Services();

  const { path } = await writeArchive(services);

  expect(
    services.fileSystem.listFilePaths().filter(filePath => filePath.startsWith('/cache')),
  ).toEqual([path]);
});
