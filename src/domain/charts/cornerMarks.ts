import type { ImagePoint, PixelImage } from '../color/pixelImage';
import { listCorners, type Rectangle } from './homography';
import { isBlackPrint } from './pixelAccess';
import { calculateCentroid, calculateDistance, findNearestPoint } from './polygon';

// These lengths are shares of the image's longer side. They suit a page that spans at least half of it.
/** Smaller than a mark, and wider than the strokes of printed text. */
const CORE_RADIUS = 0.003;
/** Larger than a mark, and within MARK_CLEARANCE. */
const SURROUND_RADIUS = 0.016;
const SNAP_RADIUS = 0.04;
const SEARCH_STEP = 0.003;

const DIRECTIONS = Array.from({ length: 8 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 4),
  y: Math.sin((index * Math.PI) / 4),
}));

const IMAGE_CORNERS = listCorners({ x: 0, y: 0, width: 1, height: 1 });
/** Where a handle starts when its mark is not found. */
const FALLBACK_HANDLES = listCorners({ x: 0.15, y: 0.15, width: 0.7, height: 0.7 });

/** Converts a share of the longer side into shares of the width and the height. */
function convertToExtent({ width, height }: PixelImage, length: number): ImagePoint {
  const pixelCount = length * Math.max(width, height);
  return { x: pixelCount / width, y: pixelCount / height };
}

function offsetPoint(point: ImagePoint, direction: ImagePoint, extent: ImagePoint): ImagePoint {
  return { x: point.x + direction.x * extent.x, y: point.y + direction.y * extent.y };
}

/** True when `point` lies in a small black area with paper all around it. */
export function isOnCornerMark(image: PixelImage, point: ImagePoint): boolean {
  const core = convertToExtent(image, CORE_RADIUS);
  const surround = convertToExtent(image, SURROUND_RADIUS);
  return DIRECTIONS.every(direction => {
    const paperPoint = offsetPoint(point, direction, surround);
    return (
      isBlackPrint(image, point, paperPoint) &&
      isBlackPrint(image, offsetPoint(point, direction, core), paperPoint)
    );
  });
}

function listMarkPoints(image: PixelImage, area: Rectangle): ImagePoint[] {
  const step = convertToExtent(image, SEARCH_STEP);
  const markPoints: ImagePoint[] = [];
  for (let y = area.y; y <= area.y + area.height; y += step.y) {
    for (let x = area.x; x <= area.x + area.width; x += step.x) {
      if (isOnCornerMark(image, { x, y })) {
        markPoints.push({ x, y });
      }
    }
  }
  return markPoints;
}

/** Returns the centre of the mark in `area` that is nearest to `target`. */
function findMarkCenter(
  image: PixelImage,
  area: Rectangle,
  target: ImagePoint,
): ImagePoint | undefined {
  const markPoints = listMarkPoints(image, area);
  if (markPoints.length === 0) {
    return undefined;
  }
  const nearestPoint = findNearestPoint(markPoints, target);
  return calculateCentroid(
    markPoints.filter(point => calculateDistance(point, nearestPoint) <= SURROUND_RADIUS),
  );
}

/** Returns the centre of the corner mark within SNAP_RADIUS of `point`, or `point` if there is none. */
export function snapToCornerMark(image: PixelImage, point: ImagePoint): ImagePoint {
  const radius = convertToExtent(image, SNAP_RADIUS);
  const area = {
    x: point.x - radius.x,
    y: point.y - radius.y,
    width: 2 * radius.x,
    height: 2 * radius.y,
  };
  return findMarkCenter(image, area, point) ?? point;
}

/** Returns four handles, each on the outermost corner mark in its quarter of `image` if there is one. */
export function suggestHandles(image: PixelImage): ImagePoint[] {
  return IMAGE_CORNERS.map((corner, cornerIndex) => {
    const quarter = { x: corner.x / 2, y: corner.y / 2, width: 0.5, height: 0.5 };
    return findMarkCenter(image, quarter, corner) ?? FALLBACK_HANDLES[cornerIndex];
  });
}

/** Returns `handles` with the one nearest to `point` moved there. */
export function moveNearestHandle(handles: readonly ImagePoint[], point: ImagePoint): ImagePoint[] {
  const nearestIndex = handles.indexOf(findNearestPoint(handles, point));
  return handles.map((handle, index) => (index === nearestIndex ? point : handle));
}
