import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { DrawingProps } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createEllipsePath, type Point, sampleDiscPoint } from '../pathData';
import { RepeatedPath } from '../RepeatedPath';

const CLUSTER_CENTERS: readonly Point[] = [
  [50, 50],
  [62, 28],
  [86, 22],
  [106, 34],
  [112, 53],
  [80, 44],
];

/** A tree whose crown is made of brush dabs in three greens. */
export function FoliageDrawing({
  hexes: [lightHex, middleHex, darkHex, trunkHex],
}: DrawingProps): ReactElement {
  const layers = [
    { hex: lightHex, count: 40, radius: 16, offsetY: 0 },
    { hex: middleHex, count: 18, radius: 12, offsetY: 5 },
    { hex: darkHex, count: 6, radius: 8, offsetY: 10 },
  ];
  return (
    <>
      <GradientPath
        d={createEllipsePath([82, 91], 44, 5)}
        hexes={[middleHex]}
        direction="fromCenter"
      />
      <Path
        d="M73 92Q79 80 76 72L54 56L78 66L79 44L84 66L108 56L85 73Q83 82 89 92Z"
        fill={trunkHex}
      />
      {layers.map(({ hex, count, radius, offsetY }) => (
        <RepeatedPath
          key={count}
          fill={hex}
          count={count}
          createSubpath={(_, getRandom) =>
            CLUSTER_CENTERS.map(([centerX, centerY]) => {
              const [x, y] = sampleDiscPoint([centerX, centerY + offsetY], radius, getRandom);
              return `M${x} ${y}${x < centerX ? 'q-1 6-8 4q2-6 8-4' : 'q6-2 8 4q-7 2-8-4'}Z`;
            }).join('')
          }
        />
      ))}
    </>
  );
}
