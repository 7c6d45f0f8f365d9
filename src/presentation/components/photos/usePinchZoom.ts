import { useRef, useState } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import type { Size } from '../../hooks/useLayoutSize';
import {
  calculateImageFrame,
  calculateZoom,
  convertToImagePoint,
  type ImageFrame,
  INITIAL_ZOOM,
  type Zoom,
} from './viewport';

interface PinchZoom {
  frame: ImageFrame;
  zoom: Zoom;
  setZoom: (zoom: Zoom) => void;
  /** Zooms and pans with two fingers, keeping the pinched spot between them. */
  pinchGesture: PinchGesture;
}

export function usePinchZoom(viewSize: Size, imageSize: Size): PinchZoom {
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const pinchStart = useRef({ scale: zoom.scale, anchor: zoom.center });
  const frame = calculateImageFrame(viewSize, imageSize, zoom);

  const pinchGesture = Gesture.Pinch()
    .withTestId('photo-pinch')
    .runOnJS(true)
    .onStart(({ focalX, focalY }) => {
      pinchStart.current = {
        scale: zoom.scale,
        anchor: convertToImagePoint(frame, { x: focalX, y: focalY }),
      };
    })
    .onUpdate(({ scale, focalX, focalY, numberOfPointers }) => {
      // When one finger lifts, the focal point jumps to the other one.
      if (numberOfPointers >= 2) {
        const start = pinchStart.current;
        setZoom(
          calculateZoom(viewSize, imageSize, start.scale * scale, start.anchor, {
            x: focalX,
            y: focalY,
          }),
        );
      }
    });

  return { frame, zoom, setZoom, pinchGesture };
}
