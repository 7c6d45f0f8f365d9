import type { ReactElement } from 'react';
import type { DrawingProps } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createTaperedPath } from '../pathData';
import { RepeatedPath } from '../RepeatedPath';

/** Tapered strokes from both ends of a strip, above the blend that they build up to. */
export function FeatheringDrawing({ hexes: [lightHex, darkHex] }: DrawingProps): ReactElement {
  return (
    <>
      <RepeatedPath
        fill={lightHex}
        count={6}
        createSubpath={(progress, getRandom) => {
          const y = 17 + 32 * progress;
          return createTaperedPath([20, y], [98 + 16 * getRandom(), y - 1], 7.5);
        }}
      />
      <RepeatedPath
        fill={darkHex}
        opacity={0.9}
        count={6}
        createSubpath={(progress, getRandom) => {
          const y = 17 + 32 * progress;
          return createTaperedPath([140, y], [66 - 16 * getRandom(), y + 3], 7.5);
        }}
      />
      <GradientPath
        d="M21 64H139q5 0 5 5V82q0 5-5 5H21q-5 0-5-5V69q0-5 5-5Z"
        hexes={[lightHex, lightHex, darkHex, darkHex]}
        direction="right"
      />
    </>
  );
}
