import type { ReactElement } from 'react';
import Svg, { Circle, G, Line } from 'react-native-svg';
import type { Scheme } from '../../../domain/entities/palette';
import { SCHEME_HUE_OFFSETS } from '../../../domain/palettes/schemeTargets';
import { useAppTheme } from '../../theme/theme';

interface SchemeWheelProps {
  scheme: Scheme;
}

/** The hues of `scheme` as spokes of a colour wheel, with the base hue at the top. */
export function SchemeWheel({ scheme }: SchemeWheelProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={36} height={36} viewBox="0 0 36 36">
      <Circle cx={18} cy={18} r={14} fill="none" stroke={colors.outline} strokeWidth={2} />
      {SCHEME_HUE_OFFSETS[scheme].map(hueOffset => (
        <G key={hueOffset} transform={`rotate(${hueOffset} 18 18)`}>
          <Line x1={18} y1={18} x2={18} y2={4} stroke={colors.textMuted} strokeWidth={1.2} />
          <Circle cx={18} cy={4} r={3.2} fill={hueOffset === 0 ? colors.accent : colors.text} />
        </G>
      ))}
    </Svg>
  );
}
