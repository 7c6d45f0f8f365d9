import type { Collection } from '../collection/collection';
import type { Marker } from '../entities/marker';

export type Availability = 'available' | 'dry' | 'notOwned';

/** The same ink from another series counts as available. */
export function getAvailability({ ownedInksById }: Collection, { inkId }: Marker): Availability {
  const ownedInk = ownedInksById.get(inkId);
  if (!ownedInk) {
    return 'notOwned';
  }
  return ownedInk.inkLevel === 'dry' ? 'dry' : 'available';
}
