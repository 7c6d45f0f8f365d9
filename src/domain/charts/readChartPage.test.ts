import {
  createPrintedChart,
  photographChart,
  photographSmallChart,
} from '../../../test/support/chartPhotos';
import { catalog, getMarker, HONOLULU_120 } from '../../../test/support/markers';
import { calculateDeltaE } from '../color/deltaE';
import { convertHexToLab } from '../color/lab';
import { suggestHandles } from './cornerMarks';
import { alignPage } from './pageAlignment';
import { calculatePageGeometry } from './pageGeometry';
import { readChartPage } from './readChartPage';

const [BLUE_ID, GREEN_ID, RED_ID] = ['copic-sketch:B24', 'copic-sketch:G05', 'copic-sketch:R29'];
const CHART = createPrintedChart([BLUE_ID, GREEN_ID, RED_ID]);
const [BLUE_BOX] = calculatePageGeometry('a4').boxes;

function readSmallPhoto(options, chart = CHART) {
  const { image, marks } = photographSmallChart(chart, options);
  return readChartPage(image, alignPage(image, marks, [chart]).page, catalog);
}

function replaceInk(replacedId, hex) {
  return markerId => (markerId === replacedId ? hex : getMarker(markerId).hex);
}

/** Darkens the blue box's row from `startX` to `endX` millimetres right of the box's left edge. */
function shadeBlueRow(startX, endX, shade) {
  return (x, y) => {
    const isInRow = y > BLUE_BOX.y && y < BLUE_BOX.y + BLUE_BOX.height;
    return isInRow && x > BLUE_BOX.x + startX && x < BLUE_BOX.x + endX ? shade : 1;
  };
}

describe('accuracy on synthetic photos of 400 inks', () => {
  const POSES = [
    { rotationDegrees: 3, tiltDegrees: 15 },
    { rotationDegrees: -5, tiltDegrees: 25, pixelsPerMillimeter: 2.7 },
    { rotationDegrees: 182, tiltDegrees: -20 },
    { rotationDegrees: 92, tiltDegrees: 10, width: 1024, height: 768 },
    { rotationDegrees: 10, tiltDegrees: 20, pixelsPerMillimeter: 2.3 },
  ];
  let sortedErrors;

  beforeAll(() => {
    const inks = catalog.inks.filter(({ kind }, index) => kind === 'color' && index % 10 === 0);
    const chart = createPrintedChart(inks.slice(0, 400).map(({ id }) => id));
    const errors = POSES.flatMap((pose, pageIndex) => {
      const { image } = photographChart(chart, { ...pose, pageIndex, seed: pageIndex });
      const { page } = alignPage(image, suggestHandles(image), [chart]);
      const { readings } = readChartPage(image, page, catalog);
      return chart.markerIdsByPage[pageIndex].map(markerId => {
        const reading = readings.find(({ marker }) => marker.id === markerId);
        return reading
          ? calculateDeltaE(getMarker(markerId).lab, convertHexToLab(reading.hex))
          : Infinity;
      });
    });
    sortedErrors = errors.sort((first, second) => first - second);
  });

  test('has a median deltaE of at most 1.5', () => {
    expect(sortedErrors[200]).toBeLessThanOrEqual(1.5);
  });

  test('has a 95th percentile deltaE of at most 3', () => {
    expect(sortedErrors[380]).toBeLessThanOrEqual(3);
  });
});

test('skips a box that was left empty', () => {
  const { skippedMarkers } = readSmallPhoto({ getInkHex: replaceInk(GREEN_ID, '#FFFFFF') });

  expect(skippedMarkers.empty).toEqual([getMarker(GREEN_ID)]);
});

test('reads no colour from a full page of empty boxes', () => {
  const chart = createPrintedChart(HONOLULU_120.markerIds);

  expect(readSmallPhoto({ getInkHex: () => '#FFFFFF' }, chart).readings).toEqual([]);
});

test('reads a very pale ink as a colour', () => {
  const { readings } = readSmallPhoto({}, createPrintedChart(['copic-sketch:E0000']));

  expect(readings).toMatchObject([{ status: 'plausible' }]);
});

test('flags a box that was coloured with another marker', () => {
  const { readings } = readSmallPhoto({ getInkHex: replaceInk(GREEN_ID, getMarker(RED_ID).hex) });

  expect(readings.map(({ status }) => status)).toEqual(['plausible', 'largeChange', 'plausible']);
});

test('ignores a dark stroke across a box', () => {
  const { readings } = readSmallPhoto({ getShade: shadeBlueRow(6, 10, 0.1) });

  expect(readings[0].deltaE).toBeLessThan(1);
});

test('ignores ink that has bled halfway across a gutter', () => {
  const { readings } = readSmallPhoto({ getShade: shadeBlueRow(-2.5, 0, 0.4) });

  expect(readings.find(({ marker }) => marker.id === BLUE_ID).deltaE).toBeLessThan(1);
});

test('skips a box that the edge of a shadow crosses', () => {
  const { skippedMarkers } = readSmallPhoto({ getShade: shadeBlueRow(-10, 12, 0.5) });

  expect(skippedMarkers.uneven).toEqual([getMarker(BLUE_ID)]);
});

test.each([
  ['clipped', 1.4],
  ['tooDark', 0.08],
])('skips every box as %s at an exposure of %d', (skipReason, exposure) => {
  const light = { r: exposure, g: exposure, b: exposure };

  expect(readSmallPhoto({ light }).skippedMarkers[skipReason]).toHaveLength(3);
});

test('keeps the other boxes in position when a marker no longer exists', () => {
  const chart = { ...CHART, markerIdsByPage: [['custom:deleted', RED_ID]] };

  const { readings } = readSmallPhoto(
    { getInkHex: replaceInk('custom:deleted', '#3A7BD5') },
    chart,
  );

  expect(readings).toMatchObject([{ marker: { id: RED_ID }, status: 'plausible' }]);
});
