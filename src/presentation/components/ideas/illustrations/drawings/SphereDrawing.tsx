import type { ReactElement } from 'react';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { createEllipsePath } from '../pathData';

/** A ball with a highlight, a core shadow, reflected light and a cast shadow. */
export function SphereDrawing({
  hexes: [lightHex, middleHex, shadowHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <GradientPath
        d={createEllipsePath([94, 84], 44, 8)}
        hexes={[darkHex]}
        direction="fromCenter"
        opacity={0.7}
      />
      <GradientPath
        d={createEllipsePath([78, 48], 37)}
        hexes={[lightHex, lightHex, middleHex, shadowHex, darkHex, shadowHex]}
        direction="fromHighlight"
      />
      <GradientPath
        d={createEllipsePath([65, 32], 11)}
        hexes={[PAPER_HEX]}
        direction="fromCenter"
      />
    </>
  );
}
