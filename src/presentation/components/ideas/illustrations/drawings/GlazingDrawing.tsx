import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { layerInks } from '../../../../../domain/ideas/layerInks';
import type { DrawingProps } from '../drawing';

/** Three overlapping circles and the mixes where they cross. */
export function GlazingDrawing({
  hexes: [firstHex, secondHex, thirdHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <Circle cx={66} cy={38} r={28} fill={firstHex} />
      <Circle cx={94} cy={38} r={28} fill={secondHex} />
      <Circle cx={80} cy={62.25} r={28} fill={thirdHex} />
      <Path
        d="M80 13.75A28 28 0 0 1 80 62.25A28 28 0 0 1 80 13.75Z"
        fill={layerInks(firstHex, secondHex)}
      />
      <Path
        d="M94 38A28 28 0 0 1 52 62.25A28 28 0 0 1 94 38Z"
        fill={layerInks(firstHex, thirdHex)}
      />
      <Path
        d="M66 38A28 28 0 0 1 108 62.25A28 28 0 0 1 66 38Z"
        fill={layerInks(secondHex, thirdHex)}
      />
      <Path
        d="M66 38A28 28 0 0 1 94 38A28 28 0 0 1 80 62.25A28 28 0 0 1 66 38Z"
        fill={layerInks(firstHex, secondHex, thirdHex)}
      />
    </>
  );
}
