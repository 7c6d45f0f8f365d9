import type { Size } from '../../hooks/useLayoutSize';

export interface EaselLayout {
  columnCount: number;
  rowHeight: number;
  codeFontSize: number;
}

const MIN_CELL_WIDTH = 150;
const MIN_CELL_HEIGHT = 80;
const MAX_CODE_FONT_SIZE = 96;
/** The cell size, in multiples of the code's font size, that a six-character code and its caption need. */
const CELL_WIDTH_RATIO = 5.6;
const CELL_HEIGHT_RATIO = 2.9;

/** Returns the grid with the largest codes. When `cellCount` cells cannot fit `size`, the rows overflow it. */
export function calculateEaselLayout(cellCount: number, { width, height }: Size): EaselLayout {
  const maxColumnCount = Math.max(1, Math.floor(width / MIN_CELL_WIDTH));
  const layouts = Array.from({ length: maxColumnCount }, (_, index) => {
    const columnCount = index + 1;
    const rowHeight = height / Math.max(1, Math.ceil(cellCount / columnCount));
    const codeFontSize = Math.min(
      width / columnCount / CELL_WIDTH_RATIO,
      rowHeight / CELL_HEIGHT_RATIO,
      MAX_CODE_FONT_SIZE,
    );
    return { columnCount, rowHeight, codeFontSize };
  });
  const [bestLayout] = layouts
    .filter(({ rowHeight }) => rowHeight >= MIN_CELL_HEIGHT)
    .sort((first, second) => second.codeFontSize - first.codeFontSize);
  return (
    bestLayout ?? {
      columnCount: maxColumnCount,
      rowHeight: MIN_CELL_HEIGHT,
      codeFontSize: MIN_CELL_WIDTH / CELL_WIDTH_RATIO,
    }
  );
}
