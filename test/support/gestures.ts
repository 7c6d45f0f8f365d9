import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { advanceTime } from './renderApp';

const SAMPLER_SIZE = 300;

/** Lays the photo sampler out as a square, so that a square photo fills it exactly. */
export async function layOutSampler() {
  const sampler = await screen.findByRole('img', { name: 'Photo to pick a colour from' });
  fireEvent(sampler, 'layout', {
    nativeEvent: { layout: { width: SAMPLER_SIZE, height: SAMPLER_SIZE } },
  });
  await advanceTime(0);
  return sampler;
}

/** Taps the square photo in the sampler at fractions `x` and `y` of its size. */
export async function tapPhoto(x = 0.5, y = 0.5) {
  await layOutSampler();
  act(() =>
    fireGestureHandler(getByGestureTestId('photo-tap'), [
      { x: x * SAMPLER_SIZE, y: y * SAMPLER_SIZE },
    ]),
  );
  await advanceTime(0);
}
