import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import type { PlanLayer } from '../../../domain/photoPlan/photoPlan';
import type { Size } from '../../hooks/useLayoutSize';
import { useAppTheme } from '../../theme/theme';

interface PlanPictureProps {
  gridSize: Size;
  layers: readonly PlanLayer[];
  /** The other layers fade. */
  highlightedLayer?: PlanLayer;
}

const FADED_OPACITY = 0.12;
/** Slightly more than one cell, so that no seam shows between rows. */
const ROW_STROKE_WIDTH = 1.4;
/** Above this L*, a highlighted layer would not stand out on white paper. */
const PALE_LIGHTNESS = 80;

export function PlanPicture({
  gridSize: { width, height },
  layers,
  highlightedLayer,
}: PlanPictureProps): ReactElement {
  const { colors } = useAppTheme();
  const isHighlightPale =
    highlightedLayer !== undefined && highlightedLayer.marker.lab.l > PALE_LIGHTNESS;
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      <Rect width={width} height={height} fill={isHighlightPale ? colors.snackbar : colors.paper} />
      {layers.map(layer => (
        <Path
          key={layer.marker.id}
          d={layer.pathData}
          fill="none"
          stroke={layer.marker.hex}
          strokeWidth={ROW_STROKE_WIDTH}
          strokeOpacity={highlightedLayer && layer !== highlightedLayer ? FADED_OPACITY : 1}
        />
      ))}
    </Svg>
  );
}
