// Lengths are in millimetres.
import { listCorners, type Rectangle } from '../../domain/charts/homography';
import { listCodeBars } from '../../domain/charts/pageCode';
import {
  calculatePageGeometry,
  GUTTER_WIDTH,
  MARK_CLEARANCE,
  MARK_RADIUS,
  type PageGeometry,
  SIDE_MARGIN,
} from '../../domain/charts/pageGeometry';
import type { Marker } from '../../domain/entities/marker';
import type { PaperSize } from '../../domain/entities/printedChart';
import { drawBlackDisc, drawRectangle, drawText, formatLength } from './svgElements';

export interface ChartPage {
  paperSize: PaperSize;
  /** At most BOXES_PER_PAGE. */
  markers: readonly Marker[];
  /** Names the brand under each box, for a chart that mixes brands. */
  hasBrandLabels: boolean;
  title: string;
  subtitle: string;
  footer: string;
}

/** Follows the code of a marker whose measured colour is printed. */
const MEASURED_SUFFIX = '*';
const TITLE_WIDTH = 110;
const FOOTER_WIDTH = 90;
const CAPTION_FONT_SIZE = 2.8;

function drawBox(box: Rectangle, fill: string, stroke: string): string {
  const outline = `rx="${formatLength(1.2)}" stroke="${stroke}" stroke-width="${formatLength(0.2)}"`;
  return drawRectangle(box, `fill="${fill}" ${outline}`);
}

function drawLabels(box: Rectangle, code: string, marker: Marker, page: ChartPage): string {
  const line = { x: box.x, maxWidth: box.width + GUTTER_WIDTH - 1 };
  const codeBaseline = box.y + box.height + 3.3;
  const details = [marker.name, page.hasBrandLabels ? marker.brandName : ''].filter(Boolean);
  return [
    drawText(code, { ...line, y: codeBaseline, fontSize: 3, isBold: true }),
    ...details.map((detail, lineIndex) =>
      drawText(detail, { ...line, y: codeBaseline + 2.6 * (lineIndex + 1), fontSize: 2.2 }),
    ),
  ].join('');
}

function getFooterBaseline({ markFrame }: PageGeometry): number {
  return markFrame.y + markFrame.height + 1;
}

/** Adds the header and the footer, `textMargin` from the sides, to `elements`. */
function drawPage(
  page: ChartPage,
  geometry: PageGeometry,
  textMargin: number,
  elements: readonly string[],
): string {
  const { width, height } = geometry;
  const headerLine = { x: textMargin, maxWidth: width - 2 * textMargin };
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${formatLength(width)} ${formatLength(height)}">`,
    '<g font-family="Helvetica, sans-serif">',
    drawText(page.title, {
      ...headerLine,
      y: 7.8,
      maxWidth: TITLE_WIDTH,
      fontSize: 5.5,
      isBold: true,
    }),
    drawText(page.subtitle, { ...headerLine, y: 13.2, fontSize: CAPTION_FONT_SIZE }),
    ...elements,
    drawText(page.footer, {
      x: width - textMargin,
      y: getFooterBaseline(geometry),
      maxWidth: FOOTER_WIDTH,
      fontSize: CAPTION_FONT_SIZE,
      anchor: 'end',
    }),
    '</g></svg>',
  ].join('');
}

/** `measuredLabel` explains MEASURED_SUFFIX on a page that has a measured colour. */
export function createFilledPageSvg(page: ChartPage, measuredLabel: string): string {
  const geometry = calculatePageGeometry(page.paperSize);
  const elements = page.markers.map((marker, boxIndex) => {
    const box = geometry.boxes[boxIndex];
    const code = marker.isMeasured ? marker.code + MEASURED_SUFFIX : marker.code;
    return drawBox(box, marker.hex, '#D8D8D8') + drawLabels(box, code, marker, page);
  });
  if (page.markers.some(({ isMeasured }) => isMeasured)) {
    elements.push(
      drawText(`${MEASURED_SUFFIX} ${measuredLabel}`, {
        x: SIDE_MARGIN,
        y: getFooterBaseline(geometry),
        maxWidth: FOOTER_WIDTH,
        fontSize: CAPTION_FONT_SIZE,
      }),
    );
  }
  return drawPage(page, geometry, SIDE_MARGIN, elements);
}

/** Draws empty boxes, with the corner marks and the `pageCode` by which a photo of the page is read. */
export function createBlankPageSvg(page: ChartPage, pageCode: number): string {
  const geometry = calculatePageGeometry(page.paperSize);
  return drawPage(page, geometry, geometry.markFrame.x + MARK_CLEARANCE, [
    ...page.markers.map((marker, boxIndex) => {
      const box = geometry.boxes[boxIndex];
      return drawBox(box, 'none', '#8A8A8A') + drawLabels(box, marker.code, marker, page);
    }),
    ...listCorners(geometry.markFrame).map(center => drawBlackDisc(center, MARK_RADIUS)),
    ...listCodeBars(geometry, pageCode).map(bar => drawRectangle(bar, 'fill="#000000"')),
  ]);
}
