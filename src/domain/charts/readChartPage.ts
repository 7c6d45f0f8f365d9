import { resolveMarkers } from '../catalog/resolveMarker';
import type { PixelImage } from '../color/pixelImage';
import { convertLinearRgbToHex, type Rgb } from '../color/srgb';
import { correctLighting, getPaperQuality } from '../color/whiteBalance';
import type { Catalog } from '../entities/catalog';
import { hasColor, type Marker } from '../entities/marker';
import type { Point, Rectangle } from './homography';
import { calculateInlierMean, calculateMeanRgb, isColorSimilar } from './inlierMean';
import { assessMeasurement, isEmptyBox, type Measurement } from './measurement';
import type { AlignedPage } from './pageAlignment';
import { GUTTER_WIDTH } from './pageGeometry';
import { readPixelAt } from './pixelAccess';

/** 'uneven': the paper differs between the two sides of a box, through a shadow's edge or spilt ink. */
export const SKIP_REASONS = ['clipped', 'tooDark', 'uneven', 'empty'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface BoxReading extends Measurement {
  marker: Marker;
}

export interface PageReading {
  /** In box order. None has the status 'empty'. */
  readings: BoxReading[];
  skippedMarkers: Record<SkipReason, Marker[]>;
}

interface AreaSampling {
  /** The distance between samples, in millimetres. */
  spacing: number;
  brightnessQuantile: number;
}

type PixelReader = (pagePoint: Point) => Rgb;

// Lengths are in millimetres on the page.
/** Keeps samples clear of the box's outline, and of its edges, where ink pools or is missing. */
const INK_INSET = 2.5;
const PAPER_STRIP_WIDTH = 2;

const INK_SAMPLING: AreaSampling = { spacing: 1, brightnessQuantile: 0.5 };
/** Stray ink only darkens a gutter, so its brighter pixels are the paper. */
const PAPER_SAMPLING: AreaSampling = { spacing: 2 / 3, brightnessQuantile: 0.75 };

function readAreaColor(readPixel: PixelReader, area: Rectangle, sampling: AreaSampling): Rgb {
  const { spacing, brightnessQuantile } = sampling;
  const pixels: Rgb[] = [];
  for (let y = spacing / 2; y < area.height; y += spacing) {
    for (let x = spacing / 2; x < area.width; x += spacing) {
      pixels.push(readPixel({ x: area.x + x, y: area.y + y }));
    }
  }
  return calculateInlierMean(pixels, brightnessQuantile);
}

/** Returns the colour in `box`, corrected by the paper in the gutters on both sides of it. */
function readBox(
  readPixel: PixelReader,
  box: Rectangle,
): { hex: string } | { skipReason: SkipReason } {
  const gutterCenters = [box.x - GUTTER_WIDTH / 2, box.x + box.width + GUTTER_WIDTH / 2];
  const [leftPaper, rightPaper] = gutterCenters.map(centerX => {
    const strip = { ...box, x: centerX - PAPER_STRIP_WIDTH / 2, width: PAPER_STRIP_WIDTH };
    return readAreaColor(readPixel, strip, PAPER_SAMPLING);
  });
  if (!isColorSimilar(leftPaper, rightPaper)) {
    return { skipReason: 'uneven' };
  }
  const paperRgb = calculateMeanRgb([leftPaper, rightPaper]);
  const paperQuality = getPaperQuality(paperRgb);
  if (paperQuality !== 'usable') {
    return { skipReason: paperQuality };
  }
  const inkArea = {
    x: box.x + INK_INSET,
    y: box.y + INK_INSET,
    width: box.width - 2 * INK_INSET,
    height: box.height - 2 * INK_INSET,
  };
  const inkRgb = readAreaColor(readPixel, inkArea, INK_SAMPLING);
  return { hex: convertLinearRgbToHex(correctLighting(inkRgb, paperRgb)) };
}

/** Measures every box of `page`. Boxes of markers that `catalog` no longer has are left out. */
export function readChartPage(image: PixelImage, page: AlignedPage, catalog: Catalog): PageReading {
  const readPixel: PixelReader = pagePoint => readPixelAt(image, page.projectToImage(pagePoint));
  const { readings, skippedMarkers }: PageReading = {
    readings: [],
    skippedMarkers: { clipped: [], tooDark: [], uneven: [], empty: [] },
  };
  const markers = resolveMarkers(catalog, page.chart.markerIdsByPage[page.pageIndex]);
  const markerBoxes = markers.map((marker, boxIndex) => ({ marker, box: page.boxes[boxIndex] }));

  for (const { marker, box } of markerBoxes.filter(markerBox => hasColor(markerBox.marker))) {
    const result = readBox(readPixel, box);
    if ('skipReason' in result) {
      skippedMarkers[result.skipReason].push(marker);
      continue;
    }
    const measurement = assessMeasurement(result.hex, marker.hex);
    if (isEmptyBox(measurement)) {
      skippedMarkers.empty.push(marker);
    } else {
      readings.push({ ...measurement, marker });
    }
  }
  return { readings, skippedMarkers };
}
