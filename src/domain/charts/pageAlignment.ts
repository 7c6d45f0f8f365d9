import type { ImagePoint, PixelImage } from '../color/pixelImage';
import { memoizeByReference } from '../common/memoize';
import type { BlankChart } from '../entities/printedChart';
import { isOnCornerMark } from './cornerMarks';
import { createHomography, listCorners, type Projection, type Rectangle } from './homography';
import { calculatePageCode, readPageCode } from './pageCode';
import { calculatePageGeometry } from './pageGeometry';
import { calculateDistance, isConvex, sortClockwise } from './polygon';

/** The boxes of a page, in millimetres, and their position in a photo. */
export interface PageGrid {
  boxes: Rectangle[];
  projectToImage: Projection;
}

export interface AlignedPage extends PageGrid {
  chart: BlankChart;
  pageIndex: number;
}

export type PageAlignment =
  | { status: 'aligned'; page: AlignedPage }
  /** 'offMarks': a handle is not on a mark of its own. 'unknownPage': no chart has the page code. */
  | { status: 'offMarks' | 'unknownPage' };

/** Handles closer than this share of the image cannot be on two marks of a readable page. */
const MIN_EDGE_LENGTH = 0.1;

const listPageCodes = memoizeByReference((chart: BlankChart) =>
  chart.markerIdsByPage.map((_, pageIndex) => calculatePageCode(chart, pageIndex)),
);

/** Returns `corners` once for each choice of the page's top left corner. */
function listRotations(corners: readonly ImagePoint[]): ImagePoint[][] {
  return corners.map((_, index) => [...corners.slice(index), ...corners.slice(0, index)]);
}

function isPageOutline(corners: readonly ImagePoint[]): boolean {
  return (
    isConvex(corners) &&
    listRotations(corners).every(([start, end]) => calculateDistance(start, end) >= MIN_EDGE_LENGTH)
  );
}

/**
 * Finds the page of `charts` that `image` shows. `handles` may be in any order and the page any
 * way up: a page is accepted only in the orientation in which its page code can be read.
 */
export function alignPage(
  image: PixelImage,
  handles: readonly ImagePoint[],
  charts: readonly BlankChart[],
): PageAlignment {
  const corners = sortClockwise(handles);
  if (!isPageOutline(corners) || !corners.every(corner => isOnCornerMark(image, corner))) {
    return { status: 'offMarks' };
  }
  for (const chart of charts) {
    const geometry = calculatePageGeometry(chart.paperSize);
    for (const rotatedCorners of listRotations(corners)) {
      const projectToImage = createHomography(geometry.markFrame, rotatedCorners);
      const pageIndex = listPageCodes(chart).indexOf(readPageCode(image, geometry, projectToImage));
      if (pageIndex >= 0) {
        const boxes = geometry.boxes.slice(0, chart.markerIdsByPage[pageIndex].length);
        return { status: 'aligned', page: { chart, pageIndex, boxes, projectToImage } };
      }
    }
  }
  return { status: 'unknownPage' };
}

/** Returns the grid of a full page between `handles`, or undefined if no page can have that outline. */
export function estimateGrid(
  image: PixelImage,
  handles: readonly ImagePoint[],
): PageGrid | undefined {
  const corners = sortClockwise(handles);
  if (!isPageOutline(corners)) {
    return undefined;
  }
  const [first, second, third] = corners.map(({ x, y }) => ({
    x: x * image.width,
    y: y * image.height,
  }));
  const isSideways = calculateDistance(first, second) > calculateDistance(second, third);
  const { boxes, markFrame } = calculatePageGeometry('a4');
  const pageCorners = listRotations(corners)[isSideways ? 1 : 0];
  return { boxes, projectToImage: createHomography(markFrame, pageCorners) };
}

/** Returns the four corners of each box in the photo. */
export function listBoxOutlines({ boxes, projectToImage }: PageGrid): ImagePoint[][] {
  return boxes.map(box => listCorners(box).map(projectToImage));
}
