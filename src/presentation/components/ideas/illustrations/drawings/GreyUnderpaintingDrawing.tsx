import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { layerInks } from '../../../../../domain/ideas/layerInks';
import { type DrawingProps, OUTLINE_HEX, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createEllipsePath } from '../pathData';
import { StrokePath } from '../StrokePath';

const PEAR_PATH =
  'M0 22C9 22 10 32 12 40S25 54 25 66C25 79 13 84 0 84S-25 79-25 66C-25 54-14 48-12 40S-9 22 0 22Z';

/** A pear shaded in grey, and the same pear under one coat of colour. */
export function GreyUnderpaintingDrawing({
  hexes: [lightGreyHex, darkGreyHex, colorHex],
}: DrawingProps): ReactElement {
  const greyHexes = [PAPER_HEX, PAPER_HEX, lightGreyHex, darkGreyHex];
  const pears = [
    { x: 40, hexes: greyHexes },
    { x: 118, hexes: greyHexes.map(greyHex => layerInks(greyHex, colorHex)) },
  ];
  return (
    <>
      {pears.map(({ x, hexes }) => (
        <G key={x} transform={`translate(${x} 0)`}>
          <GradientPath
            d={createEllipsePath([7, 84], 30, 6)}
            hexes={[darkGreyHex]}
            direction="fromCenter"
          />
          <GradientPath
            d={PEAR_PATH}
            hexes={hexes}
            direction="fromHighlight"
            stroke={OUTLINE_HEX}
            strokeWidth={0.7}
          />
          <StrokePath d="M0 24Q0 16 5 12" strokeWidth={2} />
        </G>
      ))}
      <StrokePath d="M77 43l5 5l-5 5" strokeWidth={1.6} />
    </>
  );
}
