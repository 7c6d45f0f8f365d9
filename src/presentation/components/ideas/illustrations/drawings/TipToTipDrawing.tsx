import type { ReactElement } from 'react';
import type { DrawingProps } from '../drawing';
import { GradientPath } from '../GradientPath';
import { MarkerShape } from '../MarkerShape';

const PETAL_ANGLES = [-80, 80, -42, 42, 0];

/** Two nibs touching, above petals that fade from the dark ink to the light one. */
export function TipToTipDrawing({ hexes: [lightHex, darkHex] }: DrawingProps): ReactElement {
  return (
    <>
      <MarkerShape hex={lightHex} transform="translate(81 23) rotate(186)" />
      <MarkerShape hex={darkHex} transform="translate(79 23) rotate(-6)" />
      {PETAL_ANGLES.map(angle => (
        <GradientPath
          key={angle}
          d="M0 0C-15-14-13-36 0-50C13-36 15-14 0 0Z"
          transform={`translate(80 85) rotate(${angle})`}
          hexes={[lightHex, lightHex, darkHex]}
          direction="down"
          stroke={darkHex}
          strokeWidth={0.4}
        />
      ))}
    </>
  );
}
