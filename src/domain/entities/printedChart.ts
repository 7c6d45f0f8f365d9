/** A blank swatch chart as it was sent to the printer, kept for reading its photographs. */
export interface PrintedChart {
  id: string;
}
