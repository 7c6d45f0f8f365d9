import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const VIEW_SIZE = 300;

/** Lays the image called `name` out as a square, which a square photo fills exactly, and returns it. */
export async function layOutImage(name) {
  const image = await screen.findByRole('img', { name });
  fireEvent(image, 'layout', { nativeEvent: { layout: { width: VIEW_SIZE, height: VIEW_SIZE } } });
  await advanceTime(0);
  return image;
}

async function fireGesture(gestureTestId, imagePoints) {
  const events = imagePoints.map(({ x, y }) => ({ x: x * VIEW_SIZE, y: y * VIEW_SIZE }));
  act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
  await advanceTime(0);
}

/** Taps the square photo in the sampler at fractions `x` and `y` of its size. */
export async function tapPhoto(x = 0.5, y = 0.5) {
  await layOutImage('Photo to pick a colour from');
  await fireGesture('photo-tap', [{ x, y }]);
}

/** Drags across the square photo of a chart page through `imagePoints`. */
export async function dragHandle(...imagePoints) {
  await layOutImage('Photo of the page with four corner handles');
  await fireGesture('photo-drag', imagePoints);
}
