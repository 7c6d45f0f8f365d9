import { encode } from 'fast-png';
import {
  createBlankChart,
  listChartInks,
  paginateInks,
} from '../../src/domain/charts/chartContent';
import { listCorners } from '../../src/domain/charts/homography';
import { calculatePageCode, listCodeBars } from '../../src/domain/charts/pageCode';
import { calculatePageGeometry, MARK_RADIUS, PAPERS } from '../../src/domain/charts/pageGeometry';
import { convertHexToLinearRgb, encodeGamma } from '../../src/domain/color/srgb';
import { createRandomGenerator } from '../../src/domain/common/random';
import { getMarker } from './markers';

const { cos, floor, sin, PI } = Math;

const PAPER = { r: 1, g: 1, b: 1 };
const TONER = { r: 0.05, g: 0.05, b: 0.05 };
const DESK = { r: 0.3, g: 0.2, b: 0.12 };
/** Linear RGB of white paper under a warm lamp. */
const WARM_LIGHT = { r: 0.85, g: 0.62, b: 0.36 };
/** In millimetres. */
const CAMERA_DISTANCE = 400;
/** The noise repeats after this many values. A prime keeps the repeats from lining up in columns. */
const NOISE_LENGTH = 20_011;

export function createPrintedChart(markerIds, { paperSize = 'a4', chartNumber = 1 } = {}) {
  const pages = paginateInks(listChartInks(markerIds.map(getMarker)), 'code');
  return {
    ...createBlankChart(pages, paperSize, []),
    chartNumber,
    id: `chart${chartNumber}`,
    createdAt: '2027-01-05T12:00:00.000Z',
  };
}

function isInside(rectangle, x, y) {
  return (
    y >= rectangle.y &&
    y < rectangle.y + rectangle.height &&
    x >= rectangle.x &&
    x < rectangle.x + rectangle.width
  );
}

/** Returns a function from a page position in millimetres to the reflectance there. */
function createScene(chart, pageIndex, getInkHex) {
  const geometry = calculatePageGeometry(chart.paperSize);
  const { width, height, topMargin } = PAPERS[chart.paperSize];
  const sheet = { x: 0, y: -topMargin, width, height };
  const marks = listCorners(geometry.markFrame);
  const patches = [
    ...chart.markerIdsByPage[pageIndex].map((markerId, boxIndex) => ({
      area: geometry.boxes[boxIndex],
      color: convertHexToLinearRgb(getInkHex(markerId)),
    })),
    ...listCodeBars(geometry, calculatePageCode(chart, pageIndex)).map(area => ({
      area,
      color: TONER,
    })),
  ];
  const patchesByMillimeterRow = Array.from({ length: height }, (_, row) =>
    patches.filter(({ area }) => area.y < row + 1 && area.y + area.height > row),
  );
  return (x, y) => {
    if (!isInside(sheet, x, y)) {
      return DESK;
    }
    if (
      marks.some(
        mark =>
          (mark.x - x) * (mark.x - x) + (mark.y - y) * (mark.y - y) <= MARK_RADIUS * MARK_RADIUS,
      )
    ) {
      return TONER;
    }
    return (
      patchesByMillimeterRow[floor(y)]?.find(({ area }) => isInside(area, x, y))?.color ?? PAPER
    );
  };
}

/**
 * A pinhole camera aimed at the page centre, independent of the app's homography. Positions are
 * relative to the page centre in millimetres, and to the image centre in pixels.
 */
function createCamera({ rotationDegrees, tiltDegrees, pixelsPerMillimeter }) {
  const [rollCos, rollSin] = [cos, sin].map(compute => compute((rotationDegrees * PI) / 180));
  const [tiltCos, tiltSin] = [cos, sin].map(compute => compute((tiltDegrees * PI) / 180));
  const focalLength = pixelsPerMillimeter * CAMERA_DISTANCE;
  return {
    projectToImage(x, y) {
      const scale = focalLength / (CAMERA_DISTANCE - y * tiltSin);
      const [u, v] = [x * scale, y * tiltCos * scale];
      return { x: u * rollCos - v * rollSin, y: u * rollSin + v * rollCos };
    },
    projectToPage(column, row) {
      const u = column * rollCos + row * rollSin;
      const v = row * rollCos - column * rollSin;
      const y = (v * CAMERA_DISTANCE) / (focalLength * tiltCos + v * tiltSin);
      return { x: (u * (CAMERA_DISTANCE - y * tiltSin)) / focalLength, y };
    },
  };
}

function createNoise(seed, standardDeviation) {
  const getRandom = createRandomGenerator(seed);
  // The sum of three uniform numbers is nearly normal, with a standard deviation of 0.5.
  return Array.from(
    { length: NOISE_LENGTH },
    () => (getRandom() + getRandom() + getRandom() - 1.5) * 2 * standardDeviation,
  );
}

/**
 * Simulates a photo of a coloured-in page, with perspective, warm light, a brightness gradient and
 * noise. `getInkHex` returns white for an empty box. `getShade(x, y)` darkens a page position.
 * Returns the pixels, and the positions of the corner marks clockwise from the page's top left.
 */
export function photographChart(
  chart,
  {
    pageIndex = 0,
    getInkHex = markerId => getMarker(markerId).hex,
    getShade = () => 1,
    width = 768,
    height = 1024,
    pixelsPerMillimeter = 3,
    rotationDegrees = 3,
    tiltDegrees = 15,
    light = WARM_LIGHT,
    brightnessFalloff = 0.3,
    noiseDeviation = 4,
    seed = 1,
  } = {},
) {
  const geometry = calculatePageGeometry(chart.paperSize);
  const getReflectance = createScene(chart, pageIndex, getInkHex);
  const camera = createCamera({ rotationDegrees, tiltDegrees, pixelsPerMillimeter });
  const noise = createNoise(seed, noiseDeviation);

  const data = new Uint8ClampedArray(width * height * 3);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const offset = camera.projectToPage(column + 0.5 - width / 2, row + 0.5 - height / 2);
      const x = offset.x + geometry.width / 2;
      const y = offset.y + geometry.height / 2;
      const { r, g, b } = getReflectance(x, y);
      const brightness =
        getShade(x, y) * (1 - (brightnessFalloff * (x / geometry.width + y / geometry.height)) / 2);
      [r * light.r, g * light.g, b * light.b].forEach((linear, channelIndex) => {
        const dataIndex = (row * width + column) * 3 + channelIndex;
        data[dataIndex] = 255 * encodeGamma(linear * brightness) + noise[dataIndex % NOISE_LENGTH];
      });
    }
  }
  const marks = listCorners(geometry.markFrame).map(({ x, y }) => {
    const offset = camera.projectToImage(x - geometry.width / 2, y - geometry.height / 2);
    return { x: 0.5 + offset.x / width, y: 0.5 + offset.y / height };
  });
  return { image: { width, height, data, channelCount: 3, maxValue: 255 }, marks };
}

/** A square, low-resolution photo, for tests that do not measure accuracy. */
export function photographSmallChart(chart, options) {
  return photographChart(chart, { width: 480, height: 480, pixelsPerMillimeter: 1.5, ...options });
}

export function encodePhoto({ width, height, data }) {
  return encode({ width, height, data, channels: 3 });
}
