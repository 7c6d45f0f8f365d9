import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';

interface SwatchIllustrationProps {
  inkHex: string;
}

const STROKE_PATHS = ['M46 46l90-2', 'M42 61l98-1', 'M45 76l92-2', 'M43 91l88-1'];

/** A few overlapping marker strokes on a scrap of paper. */
export function SwatchIllustration({ inkHex }: SwatchIllustrationProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={184} height={136} viewBox="0 0 184 136">
      <G transform="rotate(-5 92 68)">
        <Rect
          x={12}
          y={12}
          width={160}
          height={112}
          rx={8}
          fill={colors.paper}
          stroke={colors.outline}
        />
        {STROKE_PATHS.map(path => (
          <Path
            key={path}
            d={path}
            stroke={inkHex}
            strokeWidth={20}
            strokeOpacity={0.88}
            strokeLinecap="round"
          />
        ))}
      </G>
    </Svg>
  );
}
