// Lengths are in millimetres. Pages that users have already printed are read with these values,
// so a change needs a geometry version in PrintedChart.
import type { PaperSize } from '../entities/printedChart';
import type { Rectangle } from './homography';

export interface Paper {
  width: number;
  height: number;
  /** The space above the drawing, on platforms that apply CSS page margins. */
  topMargin: number;
}

/** Positions are relative to the drawing, which spans the width of the paper. */
export interface PageGeometry {
  width: number;
  height: number;
  /** One per marker, row by row. */
  boxes: Rectangle[];
  /** The corner marks are centred on the corners of this rectangle. */
  markFrame: Rectangle;
  /** One per bit of the page code, least significant first. */
  codeCells: Rectangle[];
}

export const PAPERS: Record<PaperSize, Paper> = {
  a4: { width: 210, height: 297, topMargin: 18 },
  letter: { width: 215.9, height: 279.4, topMargin: 10 },
};

/**
 * The drawing is scaled to the printable width of whichever paper the print dialog uses. Its height
 * must therefore fit the squarest printable area: Letter with 6 mm side and 15 mm end margins, 1.22.
 */
const HEIGHT_TO_WIDTH_RATIO = 1.2;
const COLUMN_COUNT = 8;
const ROW_COUNT = 10;
const HEADER_HEIGHT = 18;
const FOOTER_HEIGHT = 14;
/** The space below a box, which holds its labels. */
const LABEL_HEIGHT = 10.5;
const MARK_VERTICAL_INSET = 6;
const CODE_CELL_SIZE = { width: 3.5, height: 6 };

export const BOXES_PER_PAGE = COLUMN_COUNT * ROW_COUNT;
export const SIDE_MARGIN = 12;
/** The bare paper on both sides of a box, which is its white reference. */
export const GUTTER_WIDTH = 5;
export const MARK_RADIUS = 3.25;
/** Nothing else is printed this close to the centre of a corner mark. */
export const MARK_CLEARANCE = 10;
export const PAGE_CODE_BIT_COUNT = 24;
const CODE_ROW_WIDTH = (PAGE_CODE_BIT_COUNT / 2) * CODE_CELL_SIZE.width;

/** The halves of the code lie in opposite corners, so that it reads only if all four handles are right. */
function listCodeCells({ x, y, width, height }: Rectangle): Rectangle[] {
  const rowStarts = [
    { x: x + MARK_CLEARANCE, y: y + height },
    { x: x + width - MARK_CLEARANCE - CODE_ROW_WIDTH, y },
  ];
  return rowStarts.flatMap(rowStart =>
    Array.from({ length: PAGE_CODE_BIT_COUNT / 2 }, (_, cellIndex) => ({
      x: rowStart.x + cellIndex * CODE_CELL_SIZE.width,
      y: rowStart.y - CODE_CELL_SIZE.height / 2,
      ...CODE_CELL_SIZE,
    })),
  );
}

export function calculatePageGeometry(paperSize: PaperSize): PageGeometry {
  const { width } = PAPERS[paperSize];
  const height = width * HEIGHT_TO_WIDTH_RATIO;
  const columnPitch = (width - 2 * SIDE_MARGIN + GUTTER_WIDTH) / COLUMN_COUNT;
  const rowPitch = (height - HEADER_HEIGHT - FOOTER_HEIGHT) / ROW_COUNT;
  const markFrame = {
    x: SIDE_MARGIN + MARK_RADIUS,
    y: MARK_VERTICAL_INSET,
    width: width - 2 * (SIDE_MARGIN + MARK_RADIUS),
    height: height - 2 * MARK_VERTICAL_INSET,
  };
  return {
    width,
    height,
    markFrame,
    boxes: Array.from({ length: BOXES_PER_PAGE }, (_, boxIndex) => ({
      x: SIDE_MARGIN + (boxIndex % COLUMN_COUNT) * columnPitch,
      y: HEADER_HEIGHT + Math.floor(boxIndex / COLUMN_COUNT) * rowPitch,
      width: columnPitch - GUTTER_WIDTH,
      height: rowPitch - LABEL_HEIGHT,
    })),
    codeCells: listCodeCells(markFrame),
  };
}
