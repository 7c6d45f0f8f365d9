import { createPng, createStripedPng } from '../../../test/support/images';
import { getMarker, HONOLULU_120 } from '../../../test/support/markers';
import { decodePng } from '../../data/photos/decodePng';
import { createPhotoGrid } from './photoGrid';
import { createPhotoPlan } from './photoPlan';

const usableMarkers = HONOLULU_120.markerIds.map(getMarker);
const [yellow, pink, blue] = ['Y26', 'R210', 'BV315'].map(code =>
  getMarker(`ohuhu-honolulu:${code}`),
);

function planPng(png, markerCount) {
  return createPhotoPlan(createPhotoGrid(decodePng(png)), usableMarkers, markerCount);
}

test("gives each marker's share of the area, largest first", () => {
  const layers = planPng(createStripedPng([yellow.hex, blue.hex, blue.hex, blue.hex]), 4);

  expect(layers).toMatchObject([
    { marker: blue, share: 0.75 },
    { marker: yellow, share: 0.25 },
  ]);
});

test('traces the cells of each marker', () => {
  const layers = planPng(
    createPng(3, 1, column => (column === 1 ? pink.hex : blue.hex)),
    4,
  );

  expect(layers.map(({ pathData }) => pathData)).toEqual(['M0 0.5H1M2 0.5H3', 'M1 0.5H2']);
});

test('uses no more markers than requested', () => {
  const hexes = usableMarkers.filter((_, index) => index % 12 === 0).map(({ hex }) => hex);

  expect(planPng(createStripedPng(hexes), 4)).toHaveLength(4);
});

test('has no layer for a fully transparent image', () => {
  const image = { width: 1, height: 1, channelCount: 4, maxValue: 255, data: new Uint8Array(4) };

  expect(createPhotoPlan(createPhotoGrid(image), usableMarkers, 4)).toEqual([]);
});

test('leaves a white area as bare paper', () => {
  expect(planPng(createStripedPng(['#FFFFFF', blue.hex]), 4)).toMatchObject([
    { marker: blue, share: 0.5 },
  ]);
});
