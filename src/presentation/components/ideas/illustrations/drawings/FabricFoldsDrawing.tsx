import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { DrawingProps } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createTaperedPath } from '../pathData';
import { StrokePath } from '../StrokePath';

const FOLD_PATHS = [
  'M58 14Q52 52 38 86Q47 89 54 81Q62 46 65 14Z',
  'M70 14Q68 52 62 87Q73 93 80 83Q79 46 77 14Z',
  'M83 14Q86 52 88 88Q99 91 105 81Q95 46 89 14Z',
  'M95 14Q104 52 114 86Q125 88 134 78Q114 48 106 14Z',
];

/** A hanging cloth. Each fold is soft on its left and hard on its right. */
export function FabricFoldsDrawing({
  hexes: [lightHex, middleHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <Path
        d="M54 14Q46 48 26 78Q42 94 54 81Q68 96 80 83Q94 95 105 81Q120 93 134 78Q114 48 106 14Z"
        fill={lightHex}
      />
      {FOLD_PATHS.map(path => (
        <GradientPath key={path} d={path} hexes={[middleHex]} direction="left" />
      ))}
      <Path
        d={
          createTaperedPath([54, 80], [65, 18], 2.4, 2.5) +
          createTaperedPath([80, 82], [77, 18], 2.4) +
          createTaperedPath([104.5, 80], [89.5, 18], 2.4, -2)
        }
        fill={darkHex}
      />
      <StrokePath d="M44 13H116" strokeWidth={3} />
    </>
  );
}
