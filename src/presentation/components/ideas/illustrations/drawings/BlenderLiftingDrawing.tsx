import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { MarkerShape } from '../MarkerShape';
import { createEllipsePath } from '../pathData';

const BUBBLES = [
  { cx: 36, cy: 64, r: 12 },
  { cx: 58, cy: 38, r: 9 },
  { cx: 32, cy: 32, r: 5 },
  { cx: 63, cy: 72, r: 5 },
  { cx: 88, cy: 60, r: 11 },
  { cx: 82, cy: 27, r: 4 },
  { cx: 109, cy: 75, r: 4 },
];

/** Pale bubbles with dark rims in a field of colour. */
export function BlenderLiftingDrawing({ hexes: [lightHex, darkHex] }: DrawingProps): ReactElement {
  return (
    <>
      <GradientPath
        d="M22 14H114q8 0 8 8V78q0 8-8 8H22q-8 0-8-8V22q0-8 8-8Z"
        hexes={[lightHex, darkHex]}
        direction="down"
      />
      {BUBBLES.map(({ cx, cy, r }) => (
        <G key={cx}>
          <Circle
            cx={cx}
            cy={cy}
            r={r}
            fill={PAPER_HEX}
            fillOpacity={0.45}
            stroke={darkHex}
            strokeWidth={1.2}
          />
          <GradientPath
            d={createEllipsePath([cx, cy], r)}
            hexes={[PAPER_HEX]}
            direction="fromCenter"
            opacity={0.8}
          />
        </G>
      ))}
      <MarkerShape hex={PAPER_HEX} transform="translate(89 59) rotate(-36)" />
    </>
  );
}
