import type { ReactElement } from 'react';
import type { DrawingProps } from '../drawing';
import { createEllipsePath, type Point, sampleDiscPoint } from '../pathData';
import { RepeatedPath } from '../RepeatedPath';

const CENTER: Point = [80, 50];
const RADIUS = 39;
const HIGHLIGHT: Point = [66, 34];

/** A ball of dots that get darker and denser away from the light. */
export function StipplingDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  const layers = [
    { hex: lightHex, count: 520, dotRadius: 2, minHighlightDistance: 2 },
    { hex: middleHex, count: 400, dotRadius: 1.6, minHighlightDistance: 18 },
    { hex: darkHex, count: 420, dotRadius: 1.3, minHighlightDistance: 36 },
  ];
  return (
    <>
      {layers.map(({ hex, count, dotRadius, minHighlightDistance }) => (
        <RepeatedPath
          key={count}
          fill={hex}
          count={count}
          createSubpath={(_, getRandom) => {
            const [x, y] = sampleDiscPoint(CENTER, RADIUS, getRandom);
            const highlightDistance = Math.hypot(x - HIGHLIGHT[0], y - HIGHLIGHT[1]);
            const isVisible = highlightDistance > minHighlightDistance + 18 * getRandom();
            return isVisible ? createEllipsePath([x, y], dotRadius) : '';
          }}
        />
      ))}
    </>
  );
}
