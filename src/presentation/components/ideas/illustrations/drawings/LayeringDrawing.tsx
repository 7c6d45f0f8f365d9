import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { layerInks } from '../../../../../domain/ideas/layerInks';
import type { DrawingProps } from '../drawing';
import { StrokePath } from '../StrokePath';

/** A cube whose faces have one, two and four coats, beside a swatch of each. */
export function LayeringDrawing({ hexes: [inkHex] }: DrawingProps): ReactElement {
  const twoCoatHex = layerInks(inkHex, inkHex);
  const fourCoatHex = layerInks(twoCoatHex, twoCoatHex);
  return (
    <>
      <Path d="M58 12L92 28V70L58 88L24 70V28Z" fill={inkHex} />
      <Path d="M24 28L58 45L92 28V70L58 88L24 70Z" fill={twoCoatHex} />
      <Path d="M58 45L92 28V70L58 88Z" fill={fourCoatHex} />
      {[inkHex, twoCoatHex, fourCoatHex].map((hex, swatchIndex) => (
        <Rect
          key={swatchIndex}
          x={108}
          y={19 + 22 * swatchIndex}
          width={18}
          height={18}
          rx={4}
          fill={hex}
        />
      ))}
      <StrokePath
        d="M132 24v8M132 46v8m3.5-8v8M132 68v8m3.5-8v8m3.5-8v8m3.5-8v8"
        strokeWidth={1.3}
      />
    </>
  );
}
