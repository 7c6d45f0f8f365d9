import { readStoredData } from '../../src/data/storage/readStoredData';
import { RECORD_TYPES, type UserData } from '../../src/data/storage/recordTypes';
import { openRepository } from '../../src/data/storage/repository';
import type { Services } from '../../src/domain/ports/services';

/** Stores `userData` as the app would, and returns the generationId. */
export async function seedUserData(
  services: Pick<Services, 'storage' | 'idGenerator'>,
  userData: Partial<UserData>,
): Promise<string> {
  const repository = await openRepository(services);
  RECORD_TYPES.forEach(type => repository.enqueueChanges(type, { saved: userData[type] }));
  await repository.flushWrites();
  return repository.generationId;
}

/** Returns what the app would load after a restart. */
export async function readUserData({ storage }: Pick<Services, 'storage'>): Promise<UserData> {
  return (await readStoredData(storage)).userData;
}
