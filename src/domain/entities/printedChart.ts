export const PAPER_SIZES = ['a4', 'letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

export interface ChartLayout {
  paperSize: PaperSize;
  /** The marker ids of each page, in box order. */
  markerIdsByPage: string[][];
}

/** A chart with empty boxes, to be coloured by hand. */
export interface BlankChart extends ChartLayout {
  /** Printed on each page. Counts from 1. */
  chartNumber: number;
}

/** A blank chart as it was sent to the printer, kept for reading its photographs. */
export interface PrintedChart extends BlankChart {
  id: string;
  /** ISO 8601 timestamp. */
  createdAt: string;
}
