import type { ImagePoint } from '../../../domain/color/pixelImage';
import { clamp } from '../../../domain/common/clamp';
import type { Size } from '../../hooks/useLayoutSize';

/** A position in the view that shows an image, in points. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface Zoom {
  /** 1 fits the whole image in the view. */
  scale: number;
  /** The image position at the centre of the view. */
  center: ImagePoint;
}

/** The position and size of the whole image within the view, in points. */
export interface ImageFrame extends Size {
  left: number;
  top: number;
}

export const INITIAL_ZOOM: Zoom = { scale: 1, center: { x: 0.5, y: 0.5 } };
const MAX_ZOOM_SCALE = 8;

/** Centres an image shorter than the view, and otherwise keeps the view covered. */
function calculateOffset(viewLength: number, imageLength: number, center: number): number {
  const slack = viewLength - imageLength;
  return slack >= 0 ? slack / 2 : clamp(viewLength / 2 - center * imageLength, slack, 0);
}

export function calculateImageFrame(
  viewSize: Size,
  imageSize: Size,
  { scale, center }: Zoom,
): ImageFrame {
  const pointsPerPixel =
    scale * Math.min(viewSize.width / imageSize.width, viewSize.height / imageSize.height);
  const width = imageSize.width * pointsPerPixel;
  const height = imageSize.height * pointsPerPixel;
  return {
    width,
    height,
    left: calculateOffset(viewSize.width, width, center.x),
    top: calculateOffset(viewSize.height, height, center.y),
  };
}

/** A position outside the image gives the nearest point on its edge. */
export function convertToImagePoint(frame: ImageFrame, { x, y }: ViewPoint): ImagePoint {
  return {
    x: clamp((x - frame.left) / frame.width, 0, 1),
    y: clamp((y - frame.top) / frame.height, 0, 1),
  };
}

export function convertToViewPoint(frame: ImageFrame, { x, y }: ImagePoint): ViewPoint {
  return { x: frame.left + x * frame.width, y: frame.top + y * frame.height };
}

/** Returns the zoom at `requestedScale` that shows the image position `anchor` at `focalPoint`. */
export function calculateZoom(
  viewSize: Size,
  imageSize: Size,
  requestedScale: number,
  anchor: ImagePoint,
  focalPoint: ViewPoint,
): Zoom {
  const scale = clamp(requestedScale, 1, MAX_ZOOM_SCALE);
  const { width, height } = calculateImageFrame(viewSize, imageSize, { scale, center: anchor });
  return {
    scale,
    center: {
      x: anchor.x + (viewSize.width / 2 - focalPoint.x) / width,
      y: anchor.y + (viewSize.height / 2 - focalPoint.y) / height,
    },
  };
}
