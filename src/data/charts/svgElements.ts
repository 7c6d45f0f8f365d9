import type { Point, Rectangle } from '../../domain/charts/homography';
import { clamp } from '../../domain/common/clamp';
import { calculateSum } from '../../domain/common/statistics';
import { escapeXml } from './xmlText';

/** `y` is the baseline. */
interface TextStyle extends Point {
  fontSize: number;
  maxWidth: number;
  isBold?: boolean;
  anchor?: 'start' | 'end';
}

/** Android measures glyphs before scaling them, and spaces them unevenly at font sizes of a few units. */
const UNITS_PER_MILLIMETER = 10;
/** Text that is too long shrinks to this share of its font size before it is truncated. */
const MIN_FONT_SCALE = 0.75;

/** Estimates in em, since SVG text cannot be measured before it is drawn. */
function estimateCharacterWidth(character: string): number {
  if (/[MWmw@\u2e80-\uffff]/.test(character)) {
    return 1;
  }
  return character === character.toLowerCase() ? 0.52 : 0.72;
}

function estimateTextWidth(characters: readonly string[]): number {
  return calculateSum(characters.map(estimateCharacterWidth));
}

function truncateText(text: string, maxEmWidth: number): string {
  const characters = [...text];
  while (estimateTextWidth(characters) > maxEmWidth) {
    characters.splice(-2, 2, '…');
  }
  return characters.join('');
}

/** Converts millimetres to SVG user units. */
export function formatLength(millimeters: number): string {
  return (millimeters * UNITS_PER_MILLIMETER).toFixed(1);
}

/** Returns one line of `text`, escaped, and fitted into `maxWidth`. */
export function drawText(text: string, style: TextStyle): string {
  const { x, y, fontSize, maxWidth, isBold = false, anchor = 'start' } = style;
  if (text === '') {
    return '';
  }
  const minFontSize = fontSize * MIN_FONT_SCALE;
  const fittedText = truncateText(text, maxWidth / minFontSize);
  const fittedSize = clamp(maxWidth / estimateTextWidth([...fittedText]), minFontSize, fontSize);
  const position = `x="${formatLength(x)}" y="${formatLength(y)}" text-anchor="${anchor}"`;
  const paint = isBold ? 'font-weight="bold" fill="#111111"' : 'fill="#555555"';
  return `<text ${position} font-size="${formatLength(fittedSize)}" ${paint}>${escapeXml(fittedText)}</text>`;
}

/** `attributes` is markup, so it must not contain user text. */
export function drawRectangle(rectangle: Rectangle, attributes: string): string {
  const { x, y, width, height } = rectangle;
  const position = `x="${formatLength(x)}" y="${formatLength(y)}"`;
  return `<rect ${position} width="${formatLength(width)}" height="${formatLength(height)}" ${attributes}/>`;
}

export function drawBlackDisc({ x, y }: Point, radius: number): string {
  return `<circle cx="${formatLength(x)}" cy="${formatLength(y)}" r="${formatLength(radius)}" fill="#000000"/>`;
}
