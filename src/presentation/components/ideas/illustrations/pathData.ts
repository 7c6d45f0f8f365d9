export type Point = readonly [x: number, y: number];

export function createEllipsePath([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

/**
 * Returns a stroke that is `width` wide at `start` and tapers to a point at `end`.
 * `curvature` is the sideways offset of its control point.
 */
export function createTaperedPath(start: Point, end: Point, width: number, curvature = 0): string {
  const [deltaX, deltaY] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(deltaX, deltaY);

  function formatPoint(progress: number, sideOffset: number): string {
    const x = start[0] + deltaX * progress - (deltaY / length) * sideOffset;
    const y = start[1] + deltaY * progress + (deltaX / length) * sideOffset;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return [
    `M${formatPoint(0, width / 2)}`,
    `Q${formatPoint(0.5, curvature + width / 2)} ${formatPoint(1, 0)}`,
    `Q${formatPoint(0.5, curvature - width / 2)} ${formatPoint(0, -width / 2)}`,
    `Q${formatPoint(-width / length, 0)} ${formatPoint(0, width / 2)}Z`,
  ].join('');
}

/** Returns a uniformly distributed point of a disc. `getRandom` returns numbers in [0, 1). */
export function sampleDiscPoint([x, y]: Point, radius: number, getRandom: () => number): Point {
  const angle = 2 * Math.PI * getRandom();
  const distance = radius * Math.sqrt(getRandom());
  return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
}
