import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { isOnCornerMark } from '../../../domain/charts/cornerMarks';
import { listBoxOutlines, type PageGrid } from '../../../domain/charts/pageAlignment';
import { sortClockwise } from '../../../domain/charts/polygon';
import type { ImagePoint, PixelImage } from '../../../domain/color/pixelImage';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';
import { convertToViewPoint, type ImageFrame } from '../photos/viewport';

interface GridOverlayProps {
  frame: ImageFrame;
  pixels: PixelImage;
  handles: readonly ImagePoint[];
  grid: PageGrid | undefined;
}

const PLACED_HANDLE_RADIUS = 11;
const LOOSE_HANDLE_RADIUS = 19;

function formatPolygon(frame: ImageFrame, corners: readonly ImagePoint[]): string {
  const coordinates = corners.map(corner => {
    const { x, y } = convertToViewPoint(frame, corner);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${coordinates.join('L')}Z`;
}

/** The boxes that will be read, and the handles. A handle off its mark is large and dashed. */
export function GridOverlay({ frame, pixels, handles, grid }: GridOverlayProps): ReactElement {
  const { colors } = useAppTheme();
  const outlines = [sortClockwise(handles), ...(grid ? listBoxOutlines(grid) : [])];
  const gridPath = outlines.map(outline => formatPolygon(frame, outline)).join('');

  return (
    <Box pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Path d={gridPath} fill="none" stroke={colors.backdrop} strokeWidth={2} />
        <Path d={gridPath} fill="none" stroke={colors.onOverlay} strokeWidth={0.8} />
        {handles.map((handle, handleIndex) => {
          const { x, y } = convertToViewPoint(frame, handle);
          const isPlaced = isOnCornerMark(pixels, handle);
          const ring = {
            cx: x,
            cy: y,
            r: isPlaced ? PLACED_HANDLE_RADIUS : LOOSE_HANDLE_RADIUS,
            fill: 'none',
          };
          return (
            <Fragment key={handleIndex}>
              <Circle {...ring} stroke={colors.overlay} strokeWidth={6} />
              <Circle
                {...ring}
                stroke={isPlaced ? colors.accent : colors.onOverlay}
                strokeWidth={3}
                strokeDasharray={isPlaced ? undefined : '7 5'}
              />
            </Fragment>
          );
        })}
      </Svg>
    </Box>
  );
}
