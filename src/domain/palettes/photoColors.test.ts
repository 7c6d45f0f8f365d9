import { catalog, createTestMarker } from '../../../test/support/markers';
import { createPaletteContext, generatePalette } from '../../../test/support/palettes';
import { createHistogram } from '../color/histogram';
import { convertHexToLab, convertLabToHex } from '../color/lab';
import { extractMainColors, extractPhotoLabSets, mergeByNearestMarker } from './photoColors';
import { listColorCounts } from './resizePalette';

/** Returns a one-row RGBA image. */
function createImage(pixels: number[][]) {
  return {
    width: pixels.length,
    height: 1,
    channelCount: 4,
    maxValue: 255,
    data: Uint8Array.from(pixels.flat()),
  };
}

function extractHexes(pixels: number[][], clusterCount = 5) {
  return extractMainColors(createHistogram(createImage(pixels)), clusterCount).map(convertLabToHex);
}

const RED = [200, 30, 40, 255];
const BLUE = [20, 60, 190, 255];
const RGB_CUBE_CORNERS = Array.from({ length: 8 }, (_, index) => [
  255 * (index >> 2),
  255 * ((index >> 1) & 1),
  255 * (index & 1),
  255,
]);

test('gives one colour for a flat image', () => {
  expect(extractHexes([RED, RED, RED])).toEqual(['#C81E28']);
});

test('lists the colour with the largest area first', () => {
  expect(extractHexes([RED, BLUE, BLUE])).toEqual(['#143CBE', '#C81E28']);
});

test('skips pixels with an alpha below 128', () => {
  expect(
    extractHexes([
      [200, 30, 40, 128],
      [20, 60, 190, 127],
    ]),
  ).toEqual(['#C81E28']);
});

test('gives no colour for a transparent image', () => {
  expect(extractHexes([[0, 0, 0, 0]])).toEqual([]);
});

test('merges colours within deltaE 5', () => {
  expect(extractHexes([RED, [209, 33, 40, 255]])).toHaveLength(1);
});

test('reads a 16-bit grey image', () => {
  const image = {
    width: 1,
    height: 1,
    channelCount: 1,
    maxValue: 65535,
    data: Uint16Array.of(0x8080),
  };

  expect(createHistogram(image).map(convertLabToHex)).toEqual(['#808080']);
});

describe('for an image with eight colours', () => {
  const context = createPaletteContext(catalog.seriesById.get('copic-sketch').markerIds);
  const palette = generatePalette(
    { kind: 'photo', labSets: extractPhotoLabSets(createImage(RGB_CUBE_CORNERS)) },
    context,
  );

  test('starts with five colours', () => {
    expect(palette.colors).toHaveLength(5);
  });

  test('offers up to eight colours', () => {
    expect(listColorCounts(palette, context)).toEqual([2, 3, 4, 5, 6, 7, 8]);
  });
});

test('merges colours that share their nearest marker', () => {
  const [red, darkRed, blue] = ['#C81E28', '#901820', '#143CBE'].map(convertHexToLab);
  const markers = ['#B02020', '#2040C0', '#F0E020'].map(hex => createTestMarker(hex));

  expect(mergeByNearestMarker([[red, darkRed, blue]], markers)).toEqual([[red, blue]]);
});
