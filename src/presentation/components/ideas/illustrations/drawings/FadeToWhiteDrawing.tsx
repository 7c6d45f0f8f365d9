import type { ReactElement } from 'react';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { GradientPath } from '../GradientPath';
import { MarkerShape } from '../MarkerShape';
import { createTaperedPath } from '../pathData';
import { RepeatedPath } from '../RepeatedPath';
import { StrokePath } from '../StrokePath';

/** A sky that fades into the paper, with the blender at its pale end. */
export function FadeToWhiteDrawing({ hexes: [lightHex, deepHex] }: DrawingProps): ReactElement {
  return (
    <>
      <GradientPath
        d="M22 14H126V86H22q-8 0-8-8V22q0-8 8-8Z"
        hexes={[deepHex, lightHex, PAPER_HEX]}
        direction="right"
      />
      <RepeatedPath
        fill={deepHex}
        opacity={0.35}
        count={8}
        createSubpath={(progress, getRandom) => {
          const y = 21 + 58 * progress;
          return createTaperedPath([20, y], [62 + 30 * getRandom(), y], 8);
        }}
      />
      <StrokePath d="M108 76H78m5-4l-5 4l5 4" strokeWidth={1.3} />
      <MarkerShape hex={PAPER_HEX} transform="translate(104 64) rotate(-50)" />
    </>
  );
}
