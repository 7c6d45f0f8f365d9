import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { calculateContrastRatio } from '../../../domain/color/contrast';
import type { Marker } from '../../../domain/entities/marker';
import { useAppTheme } from '../../theme/theme';
import { Box, type BoxProps } from '../common/Box';

/** A Marker, or a plain colour as `{ hex }`. */
export type SwatchColor = Pick<Marker, 'hex'> & Partial<Pick<Marker, 'kind' | 'code'>>;

interface SwatchProps extends BoxProps {
  color: SwatchColor;
  /** False for a swatch that touches another: compared colours have nothing between them. */
  hasOutline?: boolean;
}

/** Below this contrast with the surface, a swatch would have no visible edge. */
const MIN_EDGE_CONTRAST = 1.25;

/** A Box filled with a colour. A blender is drawn as paper with a diagonal line. */
export function Swatch({
  color,
  hasOutline = true,
  children,
  ...boxProps
}: SwatchProps): ReactElement {
  const { colors } = useAppTheme();
  const isOutlined =
    hasOutline && calculateContrastRatio(color.hex, colors.surface) < MIN_EDGE_CONTRAST;
  return (
    <Box
      overflow="hidden"
      borderWidth={isOutlined ? StyleSheet.hairlineWidth : 0}
      borderColor="outline"
      {...boxProps}
      style={{ backgroundColor: color.hex }}
    >
      {color.kind === 'blender' && (
        // Yoga would subtract the swatch's padding from the percentages.
        <Box style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            <Line x1="0" y1="100%" x2="100%" y2="0" stroke={colors.textMuted} strokeOpacity={0.4} />
          </Svg>
        </Box>
      )}
      {children}
    </Box>
  );
}
