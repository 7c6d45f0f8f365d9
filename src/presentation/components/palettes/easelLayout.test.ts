import { calculateEaselLayout } from './easelLayout';

const PORTRAIT = { width: 390, height: 760 };
const LANDSCAPE = { width: 750, height: 370 };

test('stacks five colours in portrait', () => {
  expect(calculateEaselLayout(5, PORTRAIT).columnCount).toBe(1);
});

test.each([PORTRAIT, LANDSCAPE])('fits 12 colours into $width × $height', size => {
  const { columnCount, rowHeight } = calculateEaselLayout(12, size);

  expect(Math.ceil(12 / columnCount) * rowHeight).toBeCloseTo(size.height);
});

test('keeps rows readable when the colours cannot all fit', () => {
  expect(calculateEaselLayout(60, PORTRAIT).rowHeight).toBe(80);
});
