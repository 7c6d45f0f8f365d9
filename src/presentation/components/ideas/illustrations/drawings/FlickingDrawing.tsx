import type { ReactElement } from 'react';
import type { DrawingProps } from '../drawing';
import { createTaperedPath } from '../pathData';
import { RepeatedPath } from '../RepeatedPath';

/** Grass in three layers of tapered strokes. */
export function FlickingDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  const layers = [
    { hex: lightHex, count: 34, maxHeight: 76 },
    { hex: middleHex, count: 27, maxHeight: 54 },
    { hex: darkHex, count: 22, maxHeight: 30 },
  ];
  return (
    <>
      {layers.map(({ hex, count, maxHeight }) => (
        <RepeatedPath
          key={count}
          fill={hex}
          count={count}
          createSubpath={(progress, getRandom) => {
            const rootX = 28 + 104 * progress;
            const tipOffset = 22 * (progress + getRandom() - 1);
            const tipY = 86 - maxHeight * (0.55 + 0.45 * getRandom());
            return createTaperedPath([rootX, 86], [rootX + tipOffset, tipY], 4.2, -tipOffset / 2);
          }}
        />
      ))}
    </>
  );
}
