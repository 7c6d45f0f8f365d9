import { createPrintedChart, photographSmallChart } from '../../../test/support/chartPhotos';
import { HONOLULU_120 } from '../../../test/support/markers';
import { moveNearestHandle, snapToCornerMark, suggestHandles } from './cornerMarks';
import { calculateDistance } from './polygon';

/** About 1 mm on the page. */
const MAX_ERROR = 0.003;
const { image, marks } = photographSmallChart(createPrintedChart(HONOLULU_120.markerIds), {
  getInkHex: () => '#111111',
});

test('suggests a handle on each mark of a page full of black ink', () => {
  const errors = suggestHandles(image).map((handle, index) =>
    calculateDistance(handle, marks[index]),
  );

  expect(Math.max(...errors)).toBeLessThan(MAX_ERROR);
});

test('snaps a nearby point to the centre of the mark', () => {
  const point = snapToCornerMark(image, { x: marks[0].x + 0.025, y: marks[0].y + 0.02 });

  expect(calculateDistance(point, marks[0])).toBeLessThan(MAX_ERROR);
});

test('leaves a point with no mark nearby where it is', () => {
  expect(snapToCornerMark(image, { x: 0.5, y: 0.5 })).toEqual({ x: 0.5, y: 0.5 });
});

test('moves only the nearest handle', () => {
  const point = { x: 0.9, y: 0.1 };

  expect(moveNearestHandle(marks, point)).toEqual([marks[0], point, marks[2], marks[3]]);
});
