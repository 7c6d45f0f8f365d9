import type { ReactElement } from 'react';
import Svg, { Circle, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

const CARD_COLORS = ['#E8626D', '#F2B84B', '#6DBE8B', '#4F9BD9', '#9B7CC9'];
const CARD_ANGLE_STEP = 22;

export function SwatchFanIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={184} height={132} viewBox="0 0 184 132">
      {CARD_COLORS.map((color, cardIndex) => (
        <Rect
          key={color}
          x={74}
          y={4}
          width={36}
          height={118}
          rx={9}
          fill={color}
          stroke={colors.background}
          strokeWidth={2}
          transform={`rotate(${(cardIndex - 2) * CARD_ANGLE_STEP} 92 104)`}
        />
      ))}
      <Circle cx={92} cy={104} r={5} fill={colors.background} />
    </Svg>
  );
}
