import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const VIEW_SIZE = 300;

/** Lays the image called `name` out as a square, and returns it. */
export async function layOutImage(name) {
  const image = await screen.findByRole('img', { name });
  fireEvent(image, 'layout', { nativeEvent: { layout: { width: VIEW_SIZE, height: VIEW_SIZE } } });
  await advanceTime(0);
  return image;
}

/** Drags across the square photo of a chart page through `imagePoints`. */
export async function dragHandle(...imagePoints) {
  await layOutImage('Photo of the page with four corner handles');
  const events = imagePoints.map(({ x, y }) => ({ x: x * VIEW_SIZE, y: y * VIEW_SIZE }));
  act(() => fireGestureHandler(getByGestureTestId('photo-drag'), events));
  await advanceTime(0);
}
