import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { listCorners } from '../../../domain/charts/homography';
import { useAppTheme } from '../../theme/theme';

const BOX_FILLS = [
  ['#E8626D', '#F08A5D', '#F2B84B', '#F6DD7A'],
  ['#B5D56A', '#6DBE8B', '#58BFC0', '#4F9BD9'],
  ['#5566B8', '#9B7CC9', '#E39BC4', '#B9805A'],
  ['#E9C9A8', '#9AA0A6', 'none', 'none'],
];
const MARK_CENTERS = listCorners({ x: 46, y: 24, width: 88, height: 112 });

/** A coloured-in chart page in a viewfinder. */
export function ChartIllustration(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Svg width={180} height={160} viewBox="0 0 180 160">
      <G transform="rotate(-4 90 80)">
        <Rect
          x={36}
          y={14}
          width={108}
          height={132}
          rx={6}
          fill={colors.paper}
          stroke={colors.outline}
        />
        {BOX_FILLS.flatMap((rowFills, rowIndex) =>
          rowFills.map((fill, columnIndex) => (
            <Rect
              key={`${rowIndex}:${columnIndex}`}
              x={47 + 23 * columnIndex}
              y={37 + 24 * rowIndex}
              width={17}
              height={14}
              rx={3}
              fill={fill}
              stroke={fill === 'none' ? '#B0B0B0' : fill}
            />
          )),
        )}
        {MARK_CENTERS.map(({ x, y }) => (
          <Circle key={`${x}:${y}`} cx={x} cy={y} r={3.5} fill="#111111" />
        ))}
      </G>
      <Path
        d="M18 26V12a10 10 0 0 1 10-10h14M138 2h14a10 10 0 0 1 10 10v14M162 134v14a10 10 0 0 1-10 10h-14M42 158H28a10 10 0 0 1-10-10v-14"
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </Svg>
  );
}
