import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { type DrawingProps, PAPER_HEX } from '../drawing';
import { StrokePath } from '../StrokePath';

/** A cut stone in which no two adjacent facets have the same shade. */
export function GemstoneDrawing({
  hexes: [lightHex, middleHex, shadowHex, darkHex],
}: DrawingProps): ReactElement {
  return (
    <>
      <Path d="M56 16H104L124 40L80 90L36 40Z" fill={lightHex} />
      <Path d="M36 40L56 16L58 40ZM80 16L102 40H58ZM58 40L80 90L36 40Z" fill={middleHex} />
      <Path d="M104 16L124 40H102ZM36 40H58L80 90ZM80 40H102L80 90Z" fill={shadowHex} />
      <Path d="M102 40H124L80 90Z" fill={darkHex} />
      <Path d="M56 16H80L58 40Z" fill={PAPER_HEX} />
      <StrokePath d="M38 40H122M58 40L80 88L102 40L80 16" stroke={PAPER_HEX} strokeWidth={0.8} />
      <StrokePath d="M56 16H104L124 40L80 90L36 40Z" stroke={darkHex} />
      <Path
        d="M130 12q1 8 8 9q-7 1-8 9q-1-8-8-9q7-1 8-9ZM36 62q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6Z"
        fill={middleHex}
      />
    </>
  );
}
