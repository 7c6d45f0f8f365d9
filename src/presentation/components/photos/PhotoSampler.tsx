import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { DecodedPhoto } from '../../../data/photos/decodePhoto';
import type { ImagePoint } from '../../../domain/color/pixelImage';
import { useFrameThrottle } from '../../hooks/useFrameThrottle';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../store/contexts';
import { Box } from '../common/Box';
import { FramedPhoto } from './FramedPhoto';
import { Loupe } from './Loupe';
import { usePinchZoom } from './usePinchZoom';
import {
  convertToImagePoint,
  convertToViewPoint,
  type ImageFrame,
  INITIAL_ZOOM,
  type ViewPoint,
} from './viewport';

export interface PhotoSample {
  point: ImagePoint;
  hex: string;
}

interface PhotoSamplerProps {
  photo: DecodedPhoto;
  /** Shown in the loupe. */
  sample?: PhotoSample;
  /** Called at most once per frame while the finger moves. */
  onMovePoint: (point: ImagePoint) => void;
  /** Called for a tap, and when a drag ends. */
  onSelectPoint: (point: ImagePoint) => void;
  /** The name that screen readers announce. */
  label?: string;
  /** Draws between the photo and the loupe, following the zoom. */
  renderOverlay?: (frame: ImageFrame) => ReactNode;
  /** Controls that are positioned over the photo. */
  children?: ReactNode;
}

/** The steps, in points, by which screen reader actions move the sample. */
const MOVE_OFFSETS = {
  left: { x: -32, y: 0 },
  right: { x: 32, y: 0 },
  up: { x: 0, y: -32 },
  down: { x: 0, y: 32 },
};
type MoveDirection = keyof typeof MOVE_OFFSETS;
const MOVE_DIRECTIONS = Object.keys(MOVE_OFFSETS) as MoveDirection[];

/** A photo to tap or drag on, with pinch to zoom. It fills its parent, which must not scroll. */
export function PhotoSampler({
  photo,
  sample,
  onMovePoint,
  onSelectPoint,
  label,
  renderOverlay,
  children,
}: PhotoSamplerProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [viewSize, handleLayout] = useLayoutSize();
  const { frame, pinchGesture } = usePinchZoom(viewSize ?? photo.pixels, photo.pixels);
  const { scheduleCall, cancelCall } = useFrameThrottle();

  function selectPoint(viewPoint: ViewPoint): void {
    cancelCall();
    haptics.triggerImpact();
    onSelectPoint(convertToImagePoint(frame, viewPoint));
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = MOVE_OFFSETS[nativeEvent.actionName as MoveDirection];
    const { x, y } = convertToViewPoint(frame, sample?.point ?? INITIAL_ZOOM.center);
    selectPoint({ x: x + offset.x, y: y + offset.y });
  }

  const tapGesture = Gesture.Tap()
    .withTestId('photo-tap')
    .runOnJS(true)
    .maxDuration(60_000)
    .onEnd(selectPoint);
  const dragGesture = Gesture.Pan()
    .withTestId('photo-drag')
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(6)
    .onUpdate(event => scheduleCall(() => onMovePoint(convertToImagePoint(frame, event))))
    .onEnd((event, isCompleted) => isCompleted && selectPoint(event));

  return (
    <Box flex={1} borderRadius="card" overflow="hidden" backgroundColor="surfaceRaised">
      <GestureDetector
        gesture={Gesture.Race(Gesture.Simultaneous(pinchGesture, dragGesture), tapGesture)}
      >
        <Box
          accessible
          role="img"
          aria-label={label ?? t('photos.sampler.label')}
          accessibilityActions={MOVE_DIRECTIONS.map(name => ({
            name,
            label: t(`photos.sampler.move.${name}`),
          }))}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          flex={1}
        >
          {viewSize && <FramedPhoto uri={photo.displayUri} frame={frame} />}
          {viewSize && renderOverlay?.(frame)}
          {viewSize && sample && (
            <Loupe
              uri={photo.displayUri}
              frame={frame}
              viewWidth={viewSize.width}
              point={sample.point}
              sampleHex={sample.hex}
            />
          )}
        </Box>
      </GestureDetector>
      {children}
    </Box>
  );
}
