import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createEllipsePath } from '../pathData';
import { StrokePath } from '../StrokePath';

const CENTER_X = 80;
const RADIUS_X = 32;
const RADIUS_Y = 8;
const TOP_Y = 20;
const HEIGHT = 60;

function getRimY(x: number): number {
  return TOP_Y + RADIUS_Y * Math.sqrt(1 - ((x - CENTER_X) / RADIUS_X) ** 2);
}

/** Returns the part of the cylinder's side between `leftX` and `rightX`. */
function createStripePath(leftX: number, rightX: number): string {
  const arc = `A${RADIUS_X} ${RADIUS_Y} 0 0`;
  return `M${leftX} ${getRimY(leftX)}${arc} 0 ${rightX} ${getRimY(rightX)}v${HEIGHT}${arc} 1 ${leftX} ${getRimY(leftX) + HEIGHT}Z`;
}

/** A tin whose darkest stripe touches its white highlight. */
export function MetalDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <GradientPath
        d={createEllipsePath([94, 85], 48, 8)}
        hexes={[middleHex]}
        direction="fromCenter"
      />
      <GradientPath
        d={createStripePath(48, 112)}
        hexes={[middleHex, lightHex, middleHex, lightHex, middleHex]}
        direction="right"
      />
      <Path d={createStripePath(60, 69) + createStripePath(96, 98)} fill={PAPER_HEX} />
      <Path
        d={createStripePath(69, 77) + createStripePath(80, 82) + createStripePath(106, 112)}
        fill={darkHex}
      />
      <GradientPath
        d={createEllipsePath([CENTER_X, TOP_Y], RADIUS_X, RADIUS_Y)}
        hexes={[middleHex, PAPER_HEX, lightHex, middleHex]}
        direction="left"
        stroke={darkHex}
      />
      <StrokePath d={createEllipsePath([CENTER_X, TOP_Y], 25, 5)} stroke={middleHex} />
      <StrokePath d="M48 23A32 8 0 0 0 112 23M48 77A32 8 0 0 0 112 77" stroke={PAPER_HEX} />
      <StrokePath d={createStripePath(48, 112)} stroke={darkHex} />
    </>
  );
}
