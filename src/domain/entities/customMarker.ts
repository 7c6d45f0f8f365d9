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
