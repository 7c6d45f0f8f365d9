import type { ReactElement } from 'react';
import { Ellipse, Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../drawing';
import { StrokePath } from '../StrokePath';

const GRAIN_PATHS = [
  'M16 19Q50 15 84 20T144 18M16 25Q44 29 80 25T144 27M40 31Q70 29 104 31',
  'M16 43C50 45 70 38 96 38S126 43 144 41M16 48C60 50 74 42 96 42S122 48 144 47',
  'M16 54C60 52 74 58 96 58S122 52 144 53M16 60C50 57 70 62 96 62S126 58 144 60',
  'M16 71Q56 68 70 75Q52 82 16 80M16 75H48M60 69Q100 72 144 70M70 82Q104 76 144 80M88 75H130',
];

/** Three planks with streaks, grain lines and a knot. */
export function WoodGrainDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={16} y={13} width={128} height={74} rx={3} fill={lightHex} />
      <Path
        d="M16 21H144v5H16ZM16 36H144v4H16ZM16 55H144v3H16ZM16 66H144v4H16ZM16 79H144v4H16Z"
        fill={middleHex}
        opacity={0.22}
      />
      <StrokePath d={GRAIN_PATHS.join('')} stroke={middleHex} strokeLinecap="butt" />
      <Ellipse cx={96} cy={50} rx={12} ry={5} fill={middleHex} />
      <Ellipse cx={96} cy={50} rx={5.5} ry={2.2} fill={darkHex} />
      <StrokePath
        d="M16 35H144M16 65H144M112 13V35M80 65V87"
        stroke={darkHex}
        strokeWidth={1.4}
        strokeLinecap="butt"
      />
    </>
  );
}
