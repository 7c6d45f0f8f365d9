import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import type { DrawingProps } from '../drawing';
import { GradientPath } from '../GradientPath';
import { StrokePath } from '../StrokePath';

/** Three bands of ink before and after blending. */
export function WetBlendDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <Rect x={16} y={14} width={128} height={20} rx={5} fill={lightHex} />
      <Path d="M60 14H120V34H58l3-4l-4-4l4-4l-4-4Z" fill={middleHex} />
      <Path d="M102 14H139q5 0 5 5V29q0 5-5 5H100l3-4l-4-4l4-4l-4-4Z" fill={darkHex} />
      <StrokePath d="M75 40l5 5l5-5" strokeWidth={1.6} />
      <GradientPath
        d="M21 51H139q5 0 5 5V81q0 5-5 5H21q-5 0-5-5V56q0-5 5-5Z"
        hexes={[lightHex, middleHex, darkHex]}
        direction="right"
      />
    </>
  );
}
