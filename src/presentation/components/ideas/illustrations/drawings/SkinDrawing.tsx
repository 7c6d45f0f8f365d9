import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { layerInks } from '../../../../../domain/ideas/layerInks';
import type { DrawingProps } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createEllipsePath } from '../pathData';
import { StrokePath } from '../StrokePath';

/** A face with blush and with shadows under the hair, nose and chin. */
export function SkinDrawing({
  hexes: [baseHex, shadowHex, blushHex, darkHex],
}: DrawingProps): ReactElement {
  const hairHex = layerInks(darkHex, darkHex);
  return (
    <>
      <Path
        d="M80 6C54 6 46 26 46 46S40 76 52 82H108C120 76 114 66 114 46S106 6 80 6Z"
        fill={hairHex}
      />
      <GradientPath
        d="M71 68V82C68 90 48 88 44 100H116C112 88 92 90 89 82V68Z"
        hexes={[darkHex, shadowHex, baseHex, baseHex]}
        direction="down"
      />
      <GradientPath
        d="M80 14C62 14 55 28 55 44C55 64 68 76 80 76S105 64 105 44C105 28 98 14 80 14Z"
        hexes={[baseHex, baseHex, baseHex, shadowHex]}
        direction="fromHighlight"
      />
      <Path d="M55 46Q76 40 87 26Q94 40 105 46V30L86 14L56 28Z" fill={shadowHex} opacity={0.8} />
      <Path d="M53 43Q76 35 87 20Q94 36 107 43C108 20 96 10 80 10S52 20 53 43Z" fill={hairHex} />
      <GradientPath
        d={createEllipsePath([66, 57], 10, 8)}
        hexes={[blushHex]}
        direction="fromCenter"
      />
      <GradientPath
        d={createEllipsePath([94, 57], 10, 8)}
        hexes={[blushHex]}
        direction="fromCenter"
      />
      <Path d="M81 47Q85 56 83 58Q80 61 76 58Q82 57 81 47Z" fill={shadowHex} />
      <Path
        d="M73 64Q78 62 80 63.5Q82 62 87 64Q80 72 73 64Z"
        fill={layerInks(blushHex, shadowHex)}
      />
      <StrokePath d="M63 47q6 5 12 0M85 47q6 5 12 0" stroke={hairHex} strokeWidth={1.4} />
    </>
  );
}
