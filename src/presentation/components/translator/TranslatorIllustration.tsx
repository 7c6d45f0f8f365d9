import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

const COLOR_PAIRS = [
  ['#F2B84B', '#F5C466'],
  ['#E8626D', '#E5737F'],
  ['#4F9BD9', '#5F93D6'],
];

export function TranslatorIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={176} height={102} viewBox="0 0 176 102">
      {COLOR_PAIRS.map(([sourceHex, targetHex], rowIndex) => (
        <G key={sourceHex} transform={`translate(0 ${rowIndex * 36})`}>
          <Rect width={64} height={30} rx={9} fill={sourceHex} />
          <Path
            d="M78 15h20m-6-6l6 6-6 6"
            fill="none"
            stroke={colors.textMuted}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect x={112} width={64} height={30} rx={9} fill={targetHex} />
        </G>
      ))}
    </Svg>
  );
}
