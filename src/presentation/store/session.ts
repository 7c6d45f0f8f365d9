import { createStore, type StoreApi } from 'zustand/vanilla';
import { deleteApiKeys } from '../../data/ai/deleteApiKeys';
import { getBundledCatalog } from '../../data/catalog/loadCatalog';
import { createPhotoPipeline, type PhotoPipeline } from '../../data/photos/photoPipeline';
import { createPhotoStore, type PhotoStore } from '../../data/photos/photoStore';
import { deleteStaleFiles } from '../../data/storage/deleteStaleFiles';
import {
  collectPhotoNames,
  createUserData,
  RECORD_TYPES,
  type UserData,
} from '../../data/storage/recordTypes';
import { openRepository, type Repository } from '../../data/storage/repository';
import { createEffectiveCatalog } from '../../domain/catalog/effectiveCatalog';
import { type Collection, createCollection } from '../../domain/collection/collection';
import { memoizeLastCall } from '../../domain/common/memoize';
import type { Catalog } from '../../domain/entities/catalog';
import type { CustomMarker } from '../../domain/entities/customMarker';
import type { MeasuredColor } from '../../domain/entities/measuredColor';
import type { Services } from '../../domain/ports/services';
import { listOwnedWishlistItemIds } from '../../domain/shopping/wishlist';
import { createRecordStore, type RecordStores } from './recordStore';

/** The loaded user data with its stores and derived values. */
export interface Session {
  services: Services;
  repository: Repository;
  stores: RecordStores;
  photoPipeline: PhotoPipeline;
  photoStore: PhotoStore;
  writeStatusStore: StoreApi<{ hasFailed: boolean }>;
  /** Resolves to whether every change so far is in storage. A failure also shows the retry banner. */
  flushWrites(): Promise<boolean>;
  /** Deletes those of `photoNames` that no stored record refers to. */
  deleteUnusedPhotos(photoNames: readonly string[]): Promise<void>;
  getUserData(): UserData;
  /** The effective catalog. Its identity changes only with custom markers and measured colours. */
  getCatalog(): Catalog;
  getCollection(): Collection;
}

function createSession(services: Services, repository: Repository): Session {
  const photoPipeline = createPhotoPipeline(services);
  const photoStore = createPhotoStore(services, photoPipeline, repository.generationId);
  const writeStatusStore = createStore(() => ({ hasFailed: false }));
  const stores = Object.fromEntries(
    RECORD_TYPES.map(type => [
      type,
      createRecordStore(type, { repository, flushWrites, deleteUnusedPhotos }),
    ]),
  ) as RecordStores;

  async function flushWrites(): Promise<boolean> {
    const [{ status }] = await Promise.allSettled([repository.flushWrites()]);
    writeStatusStore.setState({ hasFailed: status === 'rejected' });
    return status === 'fulfilled';
  }

  function getUserData(): UserData {
    return createUserData(type => [...stores[type].getState().values()]);
  }

  async function deleteUnusedPhotos(photoNames: readonly string[]): Promise<void> {
    // Until a removal is stored, a restart would bring back a record that needs its photos.
    if (photoNames.length > 0 && (await flushWrites())) {
      const usedPhotoNames = collectPhotoNames(getUserData());
      await photoStore
        .deletePhotos(photoNames.filter(photoName => !usedPhotoNames.has(photoName)))
        .catch(error => console.warn('deletePhotos failed; the next launch retries', error));
    }
  }

  const selectCatalog = memoizeLastCall(
    (
      customMarkers: ReadonlyMap<string, CustomMarker>,
      measuredColors: ReadonlyMap<string, MeasuredColor>,
    ) =>
      createEffectiveCatalog(
        getBundledCatalog(),
        [...customMarkers.values()],
        [...measuredColors.values()],
      ),
  );
  const selectCollection = memoizeLastCall(createCollection);

  function getCatalog(): Catalog {
    return selectCatalog(stores.customMarkers.getState(), stores.measuredColors.getState());
  }

  return {
    services,
    repository,
    stores,
    photoPipeline,
    photoStore,
    writeStatusStore,
    flushWrites,
    deleteUnusedPhotos,
    getUserData,
    getCatalog,
    getCollection: () => selectCollection(getCatalog(), stores.ownedMarkers.getState()),
  };
}

/** While the app runs, a bought marker's item is only hidden, so that any Undo brings it back. */
function deleteOwnedWishlistItems({ stores, getCatalog, getCollection }: Session): void {
  const deletedIds = listOwnedWishlistItemIds(
    getCatalog(),
    getCollection(),
    stores.wishlistItems.getState(),
  );
  if (deletedIds.length > 0) {
    stores.wishlistItems.applyChanges({ deletedIds });
  }
}

/** iOS keeps keychain entries after an uninstall. */
async function deleteStaleApiKeys({ services, repository }: Session): Promise<void> {
  if (repository.isFreshInstall) {
    await deleteApiKeys(services.keychain).catch(error =>
      console.warn('deleteApiKeys failed on a fresh install', error),
    );
  }
}

/** Loads the stored data and deletes the files that the previous run left behind. */
export async function openSession(services: Services): Promise<Session> {
  const session = createSession(services, await openRepository(services));
  deleteOwnedWishlistItems(session);
  // On a fresh install this stores the generationId, before any photo is saved under it.
  await session.flushWrites();
  await deleteStaleFiles(services, session.repository, session.photoStore);
  await deleteStaleApiKeys(session);
  return session;
}
