import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createEllipsePath, createTaperedPath, type Point } from '../pathData';
import { RepeatedPath } from '../RepeatedPath';
import { StrokePath } from '../StrokePath';

const HAIR_PATH =
  'M80 9C54 9 43 28 42 50C41 66 42 78 48 86Q80 95 112 86C118 78 119 66 118 50C117 28 106 9 80 9Z';

/** `position` runs from −1 at the left edge to 1 at the right edge. `length` is 0–1. */
function createRootStrand(position: number, length: number): string {
  const end: Point = [
    80 + 36 * position * Math.sqrt(length),
    11 + (38 - 8 * position ** 2) * length,
  ];
  return createTaperedPath([80 + 5 * position, 12], end, 4.5, -13 * position * length);
}

/** Takes the same ranges as createRootStrand. */
function createEndStrand(position: number, length: number): string {
  const startY = 88 - 4 * position ** 2;
  return createTaperedPath(
    [80 + 31 * position, startY],
    [80 + 37 * position, startY - 46 * length],
    4.5,
    4 * position,
  );
}

/** A bob from behind. Strokes from the crown and from the ends leave a band of shine. */
export function HairDrawing({ hexes: [lightHex, middleHex, darkHex] }: DrawingProps): ReactElement {
  const layers = [
    { hex: middleHex, count: 30, maxLength: 1 },
    { hex: darkHex, count: 14, maxLength: 0.62 },
  ];
  return (
    <>
      <StrokePath
        d="M70 76V84C66 92 42 88 36 100M90 76V84C94 92 118 88 124 100M64 88Q80 96 96 88"
        strokeWidth={0.8}
      />
      <G transform="translate(9.6 -2) scale(0.88)">
        <Path d={HAIR_PATH} fill={lightHex} stroke={middleHex} />
        <GradientPath
          d={createEllipsePath([78, 46], 38, 11)}
          hexes={[PAPER_HEX]}
          direction="fromCenter"
          opacity={0.7}
        />
        {layers.map(({ hex, count, maxLength }) => (
          <RepeatedPath
            key={count}
            fill={hex}
            count={count}
            createSubpath={(progress, getRandom) =>
              [createRootStrand, createEndStrand]
                .map(createStrand =>
                  createStrand(2 * progress - 1, maxLength * (0.72 + 0.28 * getRandom())),
                )
                .join('')
            }
          />
        ))}
        <StrokePath
          d="M76 13Q52 34 58 82M82 13Q96 40 92 86M84 12Q114 30 108 80"
          stroke={darkHex}
          strokeWidth={0.4}
        />
      </G>
    </>
  );
}
