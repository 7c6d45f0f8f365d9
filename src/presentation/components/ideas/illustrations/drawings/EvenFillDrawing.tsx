import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { layerInks } from '../../../../../domain/ideas/layerInks';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { StrokePath } from '../StrokePath';

const LOOP_ROW = 'c9 0 10-12 4-12s-5 12 4 12'.repeat(5);

/** A streaky square beside one that is being filled in small circles. */
export function EvenFillDrawing({ hexes: [inkHex] }: DrawingProps): ReactElement {
  const overlapHex = layerInks(inkHex, inkHex);
  return (
    <>
      <StrokePath
        d="M19 23H63M18 34H65M19 45H62M18 56H64M19 67H63"
        stroke={inkHex}
        strokeWidth={12}
        strokeLinecap="square"
        opacity={0.8}
      />
      <StrokePath
        d="M14 28.5H68M14 39.5H67M14 50.5H67M14 61.5H68"
        stroke={overlapHex}
        strokeWidth={2}
        opacity={0.7}
      />
      <Rect x={90} y={17} width={56} height={56} rx={3} fill={inkHex} />
      <StrokePath
        d={`M97 35${LOOP_ROW}M97 51${LOOP_ROW}M97 67${LOOP_ROW}`}
        stroke={PAPER_HEX}
        opacity={0.75}
      />
      <StrokePath d="M37 81l8 8m0-8l-8 8M112 85l4 4l8-8" strokeWidth={1.8} />
    </>
  );
}
