import { createFakeServices } from '../../../test/fakes/fakeServices';
import { pickCollectionFile, writeCollectionFile } from './collectionFiles';
import { MAX_COLLECTION_BYTE_COUNT } from './importFailure';

test.each([
  ['UTF-8 text', Buffer.from('Nachfüllen'), { text: 'Nachfüllen' }],
  ['Latin-1 text', Buffer.from('Nachfüllen', 'latin1'), { cause: 'notUtf8' }],
  ['an empty file', new Uint8Array(), { cause: 'empty' }],
])('pickCollectionFile reports %s', async (_, bytes, expectedResult) => {
  const services = createFakeServices();
  services.documentPicker.enqueueFile(bytes);

  expect(await pickCollectionFile(services)).toEqual(expectedResult);
});

test('pickCollectionFile refuses a large file whose size the picker did not know', async () => {
  const services = createFakeServices();
  const path = `${services.fileSystem.cacheDirectory}/picked/import`;
  services.fileSystem.putFile(path, new Uint8Array(MAX_COLLECTION_BYTE_COUNT + 1));
  services.documentPicker.pickFile = async () => ({ status: 'picked', path });

  expect(await pickCollectionFile(services)).toEqual({ cause: 'tooLarge' });
});

test('pickCollectionFile deletes the copy when reading fails', async () => {
  const services = createFakeServices();
  services.documentPicker.enqueueFile(Buffer.from('B24'));
  services.fileSystem.readBytes = () => Promise.reject(new Error('EIO'));

  await expect(pickCollectionFile(services)).rejects.toThrow('EIO');

  expect(services.fileSystem.listFilePaths()).toEqual([]);
});

test('writeCollectionFile starts the file with a byte order mark', async () => {
  const services = createFakeServices();

  const { path } = await writeCollectionFile(services, 'csv', 'a');

  expect([...(await services.fileSystem.readBytes(path))]).toEqual([0xef, 0xbb, 0xbf, 0x61]);
});
