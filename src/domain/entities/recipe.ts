export interface Recipe {
  id: string;
  title: string;
  steps: string;
  /** In the order of use. */
  markerIds: string[];
  photoName?: string;
  sourceBrandId?: string;
  /** ISO 8601 timestamp. */
  updatedAt: string;
}
