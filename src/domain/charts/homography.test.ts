import fc from 'fast-check';
import { createHomography, listCorners } from './homography';
import { calculateDistance } from './polygon';

const SOURCE = { x: 10, y: 20, width: 180, height: 240 };

test('maps each source corner to its target corner', () => {
  const offset = fc.record({
    x: fc.integer({ min: -40, max: 40 }),
    y: fc.integer({ min: -40, max: 40 }),
  });
  fc.assert(
    fc.property(fc.tuple(offset, offset, offset, offset), offsets => {
      const sourceCorners = listCorners(SOURCE);
      const targetCorners = sourceCorners.map(({ x, y }, index) => ({
        x: x + offsets[index].x,
        y: y + offsets[index].y,
      }));

      const projectedCorners = sourceCorners.map(createHomography(SOURCE, targetCorners));

      projectedCorners.forEach((corner, index) =>
        expect(calculateDistance(corner, targetCorners[index])).toBeCloseTo(0),
      );
    }),
  );
});

test('maps the centre to the intersection of the diagonals', () => {
  const trapezoid = [
    { x: 1, y: 0 },
    { x: 3, y: 0 },
    { x: 4, y: 3 },
    { x: 0, y: 3 },
  ];

  const center = createHomography(SOURCE, trapezoid)({ x: 100, y: 140 });

  expect(calculateDistance(center, { x: 2, y: 1 })).toBeCloseTo(0);
});
