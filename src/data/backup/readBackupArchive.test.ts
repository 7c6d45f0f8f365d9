import { strToU8, zipSync } from 'fflate';
import { createFakeServices } from '../../../test/fakes/fakeServices';
import {
  VERSION_1_ARCHIVE,
  VERSION_1_DOCUMENT,
  VERSION_1_FILES,
} from '../../../test/support/version1Fixtures';
import { readBackupArchive } from './readBackupArchive';

function zipDocument(changes) {
  return zipSync({ 'data.json': strToU8(JSON.stringify({ ...VERSION_1_DOCUMENT, ...changes })) });
}

function readArchive(bytes, services = createFakeServices()) {
  services.fileSystem.putFile('/cache/backup.zip', bytes);
  return readBackupArchive(services, '/cache/backup.zip', '/cache/output');
}

test.each([
  [
    'a newer schema version',
    zipDocument({ schemaVersion: 2, palettes: 'changed' }),
    'newerVersion',
  ],
  ['a truncated zip', VERSION_1_ARCHIVE.slice(0, -100), 'unreadableArchive'],
  ['a zip without data.json', zipSync({ 'notes.txt': strToU8('text') }), 'notBackup'],
  [
    "another app's data.json",
    zipSync({ 'data.json': strToU8('{"schemaVersion":7}') }),
    'notBackup',
  ],
  [
    'invalid JSON',
    zipSync({ 'data.json': VERSION_1_FILES['data.json'].slice(0, 500) }),
    'invalidJson',
  ],
  ['a missing record type', zipDocument({ recipes: undefined }), 'invalidRecord'],
  [
    'a photo name that leaves its directory',
    zipDocument({ recipes: [{ ...VERSION_1_DOCUMENT.recipes[0], photoName: '../a.jpg' }] }),
    'unsafePath',
  ],
  [
    'an entry that leaves its directory',
    zipSync({ ...VERSION_1_FILES, 'photos/../../a.jpg': strToU8('') }),
    'unsafePath',
  ],
])('refuses %s', async (_, bytes, failure) => {
  await expect(readArchive(bytes)).rejects.toMatchObject({ failure });
});

test.each([
  ['archiveTooLarge', [{ path: 'photos/a.jpg', size: 4e9 + 1 }]],
  ['tooManyEntries', Array(20_001).fill({ path: 'photos/a.jpg', size: 1 })],
  ['documentTooLarge', [{ path: 'data.json', size: 20e6 + 1 }]],
  ['insufficientSpace', [{ path: 'photos/a.jpg', size: 2e9 }]],
])('reports %s from the headers alone', async (failure, entries) => {
  const services = createFakeServices();
  jest.spyOn(services.zipArchive, 'listEntries').mockResolvedValue(entries);
  jest.spyOn(services.fileSystem, 'getFreeSpace').mockResolvedValue(1e9);

  await expect(readArchive(new Uint8Array(), services)).rejects.toMatchObject({ failure });
});

test('reads a backup that was unpacked and zipped again inside a directory', async () => {
  const { photoPathsByName } = await readArchive(zipSync({ 'nibwise backup': VERSION_1_FILES }));

  expect(photoPathsByName.size).toBe(4);
});
