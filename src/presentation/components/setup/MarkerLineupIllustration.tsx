import { type ReactElement, useId } from 'react';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

const BARREL_COLORS = [
  '#E83E78',
  '#F08A3C',
  '#EFC463',
  '#D2D378',
  '#94CB9C',
  '#2A9A74',
  '#4DBFE6',
  '#4D72A9',
  '#9B7CC9',
];

/** Nine uncapped markers in an arch, fading into the background. It fills its parent. */
export function MarkerLineupIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const fadeId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 264">
      <Defs>
        <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.95} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      {BARREL_COLORS.map((color, markerIndex) => {
        const top = Math.abs(markerIndex - 4) * 16;
        return (
          <G key={color} transform={`translate(${markerIndex * 41} ${top})`}>
            <Path d="M11 21V8l10-8v21z" fill={color} />
            <Path d="M9 23h14l7 22H2z" fill="#A0A0A0" />
            <Rect y={47} width={32} height={215 - top} rx={4} fill={color} />
            <Rect
              x={5}
              y={55}
              width={3}
              height={190 - top}
              rx={1.5}
              fill={colors.paper}
              opacity={0.3}
            />
          </G>
        );
      })}
      <Rect y={140} width={360} height={124} fill={`url(#${fadeId})`} />
    </Svg>
  );
}
