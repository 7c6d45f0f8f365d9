/** From most to least ink. */
export const INK_LEVELS = ['full', 'low', 'dry'] as const;
export type InkLevel = (typeof INK_LEVELS)[number];

/** The source of a marker that was added on its own, and not with a set or series. */
export const SINGLE_SOURCE_ID = 'single';

export interface OwnedMarker {
  markerId: string;
  inkLevel: InkLevel;
  refillNote?: string;
  swatchPhotoName?: string;
  /** Ids of the sets and series that the marker came with, or SINGLE_SOURCE_ID. */
  sourceIds: string[];
  /** ISO 8601 timestamp. */
  addedAt: string;
}

export type OwnedMarkersById = ReadonlyMap<string, OwnedMarker>;
