export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

export type Projection = (point: Point) => Point;

/** Returns the corners of `rectangle`, clockwise from the top left. */
export function listCorners({ x, y, width, height }: Rectangle): Point[] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/**
 * Returns the perspective projection that maps listCorners(`source`) to the four `targetCorners`,
 * which must form a convex quadrilateral. This is Heckbert's square-to-quadrilateral mapping (1989).
 */
export function createHomography(source: Rectangle, targetCorners: readonly Point[]): Projection {
  const [topLeft, topRight, bottomRight, bottomLeft] = targetCorners;
  const rightEdge = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottomEdge = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  // Zero for a parallelogram, where the mapping is affine.
  const skew = {
    x: topLeft.x - topRight.x + bottomRight.x - bottomLeft.x,
    y: topLeft.y - topRight.y + bottomRight.y - bottomLeft.y,
  };
  const determinant = rightEdge.x * bottomEdge.y - bottomEdge.x * rightEdge.y;
  const perspectiveU = (skew.x * bottomEdge.y - bottomEdge.x * skew.y) / determinant;
  const perspectiveV = (rightEdge.x * skew.y - skew.x * rightEdge.y) / determinant;

  return ({ x, y }) => {
    const u = (x - source.x) / source.width;
    const v = (y - source.y) / source.height;
    const originWeight = 1 - u - v;
    const rightWeight = u * (1 + perspectiveU);
    const bottomWeight = v * (1 + perspectiveV);
    const weightSum = originWeight + rightWeight + bottomWeight;
    return {
      x:
        (originWeight * topLeft.x + rightWeight * topRight.x + bottomWeight * bottomLeft.x) /
        weightSum,
      y:
        (originWeight * topLeft.y + rightWeight * topRight.y + bottomWeight * bottomLeft.y) /
        weightSum,
    };
  };
}
