import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

const SWATCH_CARDS = [
  { hex: '#E8626D', transform: 'translate(18 20) rotate(-9)' },
  { hex: '#EC6F72', transform: 'translate(105 8) rotate(9)' },
];

/** Two swatch cards of almost the same colour, joined by an "approximately equal" sign. */
export function SwatchPairIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={200} height={132} viewBox="0 0 200 132">
      {SWATCH_CARDS.map(({ hex, transform }) => (
        <G key={hex} transform={transform}>
          <Rect width={78} height={108} rx={11} fill={colors.paper} stroke={colors.outline} />
          <Rect x={6} y={6} width={66} height={70} rx={7} fill={hex} />
          <Path d="M12 87h30M12 96h18" stroke="#B8B8B8" strokeWidth={4} strokeLinecap="round" />
        </G>
      ))}
      <Circle
        cx={100}
        cy={56}
        r={22}
        fill={colors.accent}
        stroke={colors.background}
        strokeWidth={4}
      />
      <Path
        d="M90 52q5-6 10-1t10-1M90 62q5-6 10-1t10-1"
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
