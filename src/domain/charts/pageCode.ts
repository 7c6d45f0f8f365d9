// The page code is two rows of black bars that tell the reader which page a photo shows and which
// way up it is. It is a hash of the page's content, so "chart 1" of another phone does not match.
import type { PixelImage } from '../color/pixelImage';
import type { BlankChart } from '../entities/printedChart';
import type { Projection, Rectangle } from './homography';
import { PAGE_CODE_BIT_COUNT, type PageGeometry } from './pageGeometry';
import { isBlackPrint } from './pixelAccess';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
/** How far above a cell its white reference lies, in millimetres. */
const PAPER_OFFSET = 3;

/** Returns the top PAGE_CODE_BIT_COUNT bits of the FNV-1a hash of one page of `chart`. */
export function calculatePageCode(chart: BlankChart, pageIndex: number): number {
  const { chartNumber, paperSize, markerIdsByPage } = chart;
  const content = JSON.stringify([chartNumber, pageIndex, markerIdsByPage[pageIndex], paperSize]);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < content.length; index++) {
    hash = Math.imul(hash ^ content.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> (32 - PAGE_CODE_BIT_COUNT);
}

/** Returns the cells that are printed black for `pageCode`. */
export function listCodeBars({ codeCells }: PageGeometry, pageCode: number): Rectangle[] {
  return codeCells.filter((_, bitIndex) => (pageCode >> bitIndex) & 1);
}

export function readPageCode(
  image: PixelImage,
  { codeCells }: PageGeometry,
  projectToImage: Projection,
): number {
  return codeCells.reduce((pageCode, cell, bitIndex) => {
    const x = cell.x + cell.width / 2;
    const cellPoint = projectToImage({ x, y: cell.y + cell.height / 2 });
    const paperPoint = projectToImage({ x, y: cell.y - PAPER_OFFSET });
    return isBlackPrint(image, cellPoint, paperPoint) ? pageCode | (1 << bitIndex) : pageCode;
  }, 0);
}
