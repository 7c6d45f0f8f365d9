import { calculateMean } from '../common/statistics';
import type { Point } from './homography';

export function calculateDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function calculateCentroid(points: readonly Point[]): Point {
  return {
    x: calculateMean(points.map(({ x }) => x)),
    y: calculateMean(points.map(({ y }) => y)),
  };
}

/** `points` must not be empty. */
export function findNearestPoint(points: readonly Point[], target: Point): Point {
  return points.reduce((nearest, point) =>
    calculateDistance(point, target) < calculateDistance(nearest, target) ? point : nearest,
  );
}

/** Returns `points` clockwise around their centroid (y grows downwards), so that no edges cross. */
export function sortClockwise(points: readonly Point[]): Point[] {
  const centroid = calculateCentroid(points);
  const getAngle = ({ x, y }: Point): number => Math.atan2(y - centroid.y, x - centroid.x);
  return [...points].sort((first, second) => getAngle(first) - getAngle(second));
}

/** True when the outline through `clockwisePoints` turns right at every point. */
export function isConvex(clockwisePoints: readonly Point[]): boolean {
  return clockwisePoints.every((first, index) => {
    const second = clockwisePoints[(index + 1) % clockwisePoints.length];
    const third = clockwisePoints[(index + 2) % clockwisePoints.length];
    return (
      (second.x - first.x) * (third.y - second.y) > (second.y - first.y) * (third.x - second.x)
    );
  });
}
