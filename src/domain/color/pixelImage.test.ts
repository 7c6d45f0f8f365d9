import { sampleLinearRgb } from './pixelImage';

function createGreyAlphaImage(size, getPixel) {
  const pixels = Array.from({ length: size * size }, (_, index) =>
    getPixel(index % size, Math.floor(index / size)),
  );
  return {
    width: size,
    height: size,
    channelCount: 2,
    maxValue: 255,
    data: Uint8Array.from(pixels.flat()),
  };
}

const CENTER = { x: 0.5, y: 0.5 };

test('averages 25 pixels', () => {
  const image = createGreyAlphaImage(9, (column, row) => [
    column === 2 && row === 6 ? 255 : 0,
    255,
  ]);

  expect(sampleLinearRgb(image, CENTER).r).toBeCloseTo(1 / 25, 6);
});

test('clips the sample area at a corner', () => {
  const image = createGreyAlphaImage(9, (column, row) => [
    column === 8 && row === 8 ? 255 : 0,
    255,
  ]);

  expect(sampleLinearRgb(image, { x: 1, y: 1 }).r).toBeCloseTo(1 / 9, 6);
});

test('ignores transparent pixels', () => {
  const image = createGreyAlphaImage(5, column => (column < 2 ? [255, 0] : [0, 255]));

  expect(sampleLinearRgb(image, CENTER).r).toBe(0);
});

test('reads a fully transparent area as white', () => {
  const image = createGreyAlphaImage(5, () => [0, 0]);

  expect(sampleLinearRgb(image, CENTER)).toEqual({ r: 1, g: 1, b: 1 });
});
