import { calculateImageFrame, calculateZoom, convertToImagePoint, INITIAL_ZOOM } from './viewport';

const viewSize = { width: 300, height: 300 };
const imageSize = { width: 200, height: 100 };

test('centres the whole image in the view', () => {
  expect(calculateImageFrame(viewSize, imageSize, INITIAL_ZOOM)).toEqual({
    left: 0,
    top: 75,
    width: 300,
    height: 150,
  });
});

test('keeps the pinched position under the fingers', () => {
  const anchor = { x: 0.25, y: 0.5 };
  const focalPoint = { x: 100, y: 120 };

  const frame = calculateImageFrame(
    viewSize,
    imageSize,
    calculateZoom(viewSize, imageSize, 4, anchor, focalPoint),
  );

  expect(convertToImagePoint(frame, focalPoint)).toEqual({
    x: expect.closeTo(anchor.x),
    y: expect.closeTo(anchor.y),
  });
});

test('does not pan past the edge of the image', () => {
  expect(
    calculateImageFrame(viewSize, imageSize, { scale: 4, center: { x: 0, y: 0 } }),
  ).toMatchObject({ left: 0, top: 0 });
});
