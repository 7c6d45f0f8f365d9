import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

const SWATCH_COLORS = ['#F8D9A0', '#E8626D', '#9B7CC9', '#6DBE8B'];

/** Two drawings on loose sheets. */
export function DiaryIllustration(): ReactElement {
  const { colors } = useAppTheme();
  const sheet = <Rect width={92} height={112} rx={8} fill={colors.paper} stroke={colors.outline} />;
  return (
    <Svg width={196} height={140} viewBox="0 0 196 140">
      <G transform="translate(6 26) rotate(-11)">
        {sheet}
        <Path d="M40 96V52" stroke="#6DBE8B" strokeWidth={5} strokeLinecap="round" />
        <Path d="M40 90C24 88 18 76 18 66c14 2 22 10 22 24z" fill="#6DBE8B" />
        <Path d="M22 20l10 9 8-13 8 13 10-9v18a18 18 0 0 1-36 0z" fill="#4F9BD9" />
      </G>
      <G transform="translate(94 6) rotate(8)">
        {sheet}
        <Rect x={8} y={8} width={76} height={74} fill="#F8D9A0" />
        <Circle cx={60} cy={32} r={12} fill="#E8626D" />
        <Path d="M8 82V62l22-26 38 46z" fill="#9B7CC9" />
        <Path d="M8 82v-6c24-2 46-22 76-16v22z" fill="#6DBE8B" />
        {SWATCH_COLORS.map((color, swatchIndex) => (
          <Circle key={color} cx={19 + swatchIndex * 18} cy={97} r={6} fill={color} />
        ))}
      </G>
    </Svg>
  );
}
