import { CUSTOM_SERIES_ID } from './marker';

/** A marker that the user defined because the catalog lacks it. */
export interface CustomMarker {
  /** `custom:<generatedId>`. */
  id: string;
  brandName: string;
  code: string;
  name: string;
  /** `#RRGGBB`. */
  hex: string;
}

export type CustomMarkerValues = Omit<CustomMarker, 'id'>;

export const CUSTOM_MARKER_LENGTH_LIMITS = { brandName: 40, code: 16, name: 60 };

export function createCustomMarkerId(generatedId: string): string {
  return `${CUSTOM_SERIES_ID}:${generatedId}`;
}
