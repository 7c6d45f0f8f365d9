import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { type Size, useLayoutSize } from '../../hooks/useLayoutSize';
import { Box } from '../common/Box';
import { FramedPhoto } from '../photos/FramedPhoto';
import { OverlayButton } from '../photos/OverlayButton';
import { usePinchZoom } from '../photos/usePinchZoom';
import {
  calculateZoom,
  convertToImagePoint,
  INITIAL_ZOOM,
  type ViewPoint,
} from '../photos/viewport';

export interface ZoomablePhotoProps {
  uri: string;
  imageSize: Size;
  label: string;
  /** Called for a swipe while not zoomed, with 1 for the next photo and -1 for the previous one. */
  onSwipe: (indexOffset: number) => void;
}

const TOGGLED_ZOOM_SCALE = 2.5;
/** In points. */
const MIN_SWIPE_DISTANCE = 60;

/** A photo that zooms with a pinch, a double tap or a button, and pans with one finger. */
export function ZoomablePhoto({
  uri,
  imageSize,
  label,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const [measuredSize, handleLayout] = useLayoutSize();
  const viewSize = measuredSize ?? imageSize;
  const { frame, zoom, setZoom, pinchGesture } = usePinchZoom(viewSize, imageSize);
  const panAnchor = useRef(zoom.center);
  const isZoomed = zoom.scale > INITIAL_ZOOM.scale;

  function toggleZoom(focalPoint: ViewPoint): void {
    const scale = isZoomed ? INITIAL_ZOOM.scale : TOGGLED_ZOOM_SCALE;
    const anchor = convertToImagePoint(frame, focalPoint);
    setZoom(calculateZoom(viewSize, imageSize, scale, anchor, focalPoint));
  }

  const doubleTapGesture = Gesture.Tap()
    .withTestId('photo-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .onEnd(toggleZoom);
  const panGesture = Gesture.Pan()
    .withTestId('photo-pan')
    .runOnJS(true)
    .maxPointers(1)
    .onStart(event => {
      panAnchor.current = convertToImagePoint(frame, event);
    })
    .onUpdate(event => {
      if (isZoomed) {
        setZoom(calculateZoom(viewSize, imageSize, zoom.scale, panAnchor.current, event));
      }
    })
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && !isZoomed && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });

  return (
    <Box flex={1} overflow="hidden">
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pinchGesture, panGesture), doubleTapGesture)}
      >
        <Box accessible role="img" aria-label={label} onLayout={handleLayout} flex={1}>
          {measuredSize && <FramedPhoto uri={uri} frame={frame} />}
        </Box>
      </GestureDetector>
      <Box position="absolute" top={0} right={0} margin="m">
        <OverlayButton
          icon={isZoomed ? ZoomOut : ZoomIn}
          label={t(isZoomed ? 'diary.photos.zoomOut' : 'diary.photos.zoomIn')}
          onPress={() => toggleZoom({ x: viewSize.width / 2, y: viewSize.height / 2 })}
        />
      </Box>
    </Box>
  );
}
