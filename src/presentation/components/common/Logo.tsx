import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={size} height={size} viewBox="0 -1 32 32">
      <G transform="rotate(40 16 14)">
        <Rect x={11} y={-1} width={10} height={16} rx={2.5} fill={colors.text} />
        <Path d="M11.5 16.4h9L18.6 21h-5.2z" fill={colors.text} />
        <Path d="M13.6 22.2h4.8v2.6l-4.8 4z" fill={colors.accent} />
      </G>
      <Rect x={3} y={26} width={26} height={4} rx={2} fill={colors.accent} />
    </Svg>
  );
}
