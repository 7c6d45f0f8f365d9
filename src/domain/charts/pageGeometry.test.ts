import { PAPER_SIZES } from '../entities/printedChart';
import { calculatePageGeometry, PAPERS } from './pageGeometry';

/** A printer's unprintable edges in millimetres: a quarter inch at the sides, more at the ends. */
const PRINTER_MARGINS = { side: 6.35, end: 15 };

describe.each(PAPER_SIZES)('%s', paperSize => {
  const { width, height, boxes } = calculatePageGeometry(paperSize);

  test('keeps every box inside the drawing', () => {
    expect(boxes.filter(box => box.x + box.width > width || box.y + box.height > height)).toEqual(
      [],
    );
  });

  test('keeps gutters of 4 mm when scaled to the printable width of A4', () => {
    const scale = (PAPERS.a4.width - 2 * PRINTER_MARGINS.side) / width;

    expect((boxes[1].x - boxes[0].x - boxes[0].width) * scale).toBeGreaterThanOrEqual(4);
  });

  test.each(PAPER_SIZES)('fits the printable area of %s paper', loadedPaperSize => {
    const paper = PAPERS[loadedPaperSize];
    const scale = (paper.width - 2 * PRINTER_MARGINS.side) / width;

    expect(height * scale).toBeLessThan(paper.height - 2 * PRINTER_MARGINS.end);
  });

  test.each(PAPER_SIZES)('fits below its CSS margin on %s paper', loadedPaperSize => {
    const paper = PAPERS[loadedPaperSize];

    expect((height * paper.width) / width).toBeLessThan(paper.height - PAPERS[paperSize].topMargin);
  });
});
