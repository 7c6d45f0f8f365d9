import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { OUTLINE_HEX, PAPER_HEX } from './drawing';

interface MarkerShapeProps {
  hex: string;
  transform: string;
}

/** A brush marker, 62 units long, with its tip at the origin and its barrel along the x axis. */
export function MarkerShape({ hex, transform }: MarkerShapeProps): ReactElement {
  return (
    <G transform={transform} stroke={OUTLINE_HEX} strokeWidth={0.7} strokeLinejoin="round">
      <Path d="M0 0Q5-3.2 12-3V3Q5 3.2 0 0Z" fill={hex} />
      <Path d="M12-3.5L20-5V5L12 3.5Z" fill={PAPER_HEX} />
      <Rect x={20} y={-6} width={42} height={12} rx={2.5} fill={OUTLINE_HEX} />
      <Rect x={48} y={-6} width={9} height={12} fill={hex} />
    </G>
  );
}
