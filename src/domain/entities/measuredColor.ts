/** The colour of an ink as read from a photo of the user's own swatch. */
export interface MeasuredColor {
  inkId: string;
  /** `#RRGGBB`, corrected for the paper and the lighting. */
  hex: string;
  /** ISO 8601 timestamp. */
  measuredAt: string;
}
