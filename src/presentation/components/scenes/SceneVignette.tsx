import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { SCENE_VIEW_BOX, type SceneShape } from '../../../domain/entities/scene';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';

interface SceneVignetteProps {
  shapes: readonly SceneShape[];
  /** One colour per target. The shapes of an undefined entry stay paper white. */
  hexes: readonly (string | undefined)[];
}

/** A flat picture of a scene, as wide as its parent. */
export function SceneVignette({ shapes, hexes }: SceneVignetteProps): ReactElement {
  const { colors } = useAppTheme();
  const { width, height } = SCENE_VIEW_BOX;
  const targetColors = hexes.map(hex => hex ?? colors.paper);
  return (
    <Box aria-hidden pointerEvents="none" width="100%" aspectRatio={width / height}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Rect width={width} height={height} fill={targetColors[0]} />
        <G strokeLinecap="round" strokeLinejoin="round">
          {shapes.map(({ targetIndex, strokeWidth, path }, shapeIndex) => (
            <Path
              key={shapeIndex}
              d={path}
              fill={strokeWidth ? 'none' : targetColors[targetIndex]}
              stroke={strokeWidth ? targetColors[targetIndex] : 'none'}
              strokeWidth={strokeWidth ?? 0}
            />
          ))}
        </G>
      </Svg>
    </Box>
  );
}
