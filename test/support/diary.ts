import { openSession } from '../../src/presentation/store/session';
import { createFlatPng } from './images';
import { seedUserData } from './storage';

export function createDiaryEntry(overrides = {}) {
  return {
    id: 'entry',
    title: 'Lemons',
    date: '2027-01-05',
    markerIds: [],
    photoNames: [],
    ...overrides,
  };
}

/** Picks and stores a flat photo. Resolves to its photoName, or to undefined on failure. */
export async function storeFlatPhoto({ services, photoPipeline, photoStore }, hex) {
  services.imagePicker.enqueueImage(createFlatPng(hex));
  return (await photoPipeline.pickPhoto('gallery', photoStore.savePhoto)).value;
}

/** Stores one flat photo per colour before the app starts, and returns the photoNames. */
export async function seedPhotos(services, hexes) {
  await seedUserData(services, {});
  const session = await openSession(services);
  return Promise.all(hexes.map(hex => storeFlatPhoto(session, hex)));
}
