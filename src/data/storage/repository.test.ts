import { createFakeServices } from '../../../test/fakes/fakeServices';
import { createOwnedMarker } from '../../../test/support/markers';
import { readUserData, seedUserData } from '../../../test/support/storage';
import { openRepository } from './repository';
import { createRecordKey, HEADER_KEY } from './storageKeys';

const firstMarker = createOwnedMarker('copic-sketch:B24');
const secondMarker = createOwnedMarker('copic-sketch:R29');

async function createServicesWithDamagedRecord() {
  const services = createFakeServices();
  const generationId = await seedUserData(services, { ownedMarkers: [firstMarker] });
  services.storage.values.set(
    createRecordKey(generationId, 'ownedMarkers', secondMarker.markerId),
    '{"truncated',
  );
  return services;
}

test('loads the readable records beside a damaged one', async () => {
  const { initialData } = await openRepository(await createServicesWithDamagedRecord());

  expect(initialData.ownedMarkers).toEqual([firstMarker]);
});

test('keeps a damaged value when its key is written again', async () => {
  const services = await createServicesWithDamagedRecord();

  await seedUserData(services, { ownedMarkers: [secondMarker] });

  expect([...services.storage.values.values()]).toContain('{"truncated');
});

test('finds the records when the header is damaged', async () => {
  const services = createFakeServices();
  await seedUserData(services, { ownedMarkers: [firstMarker] });

  services.storage.values.set(HEADER_KEY, '{');

  expect((await readUserData(services)).ownedMarkers).toEqual([firstMarker]);
});

test('stores a failed write on the next flush', async () => {
  const services = createFakeServices();
  const repository = await openRepository(services);
  jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('ENOSPC'));
  repository.enqueueChanges('ownedMarkers', { saved: [firstMarker] });
  await expect(repository.flushWrites()).rejects.toThrow('ENOSPC');

  await repository.flushWrites();

  expect((await readUserData(services)).ownedMarkers).toEqual([firstMarker]);
});

test('applies a change that is made while an earlier one is being written', async () => {
  const services = createFakeServices();
  const repository = await openRepository(services);
  const { setMany } = services.storage;
  jest.spyOn(services.storage, 'setMany').mockImplementationOnce(entries => {
    repository.enqueueChanges('ownedMarkers', { deletedIds: [firstMarker.markerId] });
    return setMany(entries);
  });

  repository.enqueueChanges('ownedMarkers', { saved: [firstMarker] });
  await Promise.all([repository.flushWrites(), repository.flushWrites()]);

  expect((await readUserData(services)).ownedMarkers).toEqual([]);
});
