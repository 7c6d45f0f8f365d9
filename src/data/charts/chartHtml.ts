import { calculatePageGeometry, PAPERS } from '../../domain/charts/pageGeometry';
import type { PaperSize } from '../../domain/entities/printedChart';
import { escapeXml } from './xmlText';

/**
 * Returns a document that prints each of `pageSvgs` on one sheet.
 *
 * The print dialog chooses the paper, and iOS ignores `@page` and does not keep CSS millimetres. So
 * a page is sized only by the printable width, of which a padding percentage is a share.
 */
export function createChartHtml(
  title: string,
  paperSize: PaperSize,
  pageSvgs: readonly string[],
): string {
  const { width, height } = calculatePageGeometry(paperSize);
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<title>${escapeXml(title)}</title>
<style>
@page { size: ${paperSize} portrait; margin: ${PAPERS[paperSize].topMargin}mm 0 0; }
body { margin: 0; }
section { position: relative; padding-top: ${Math.round((100 * height) / width)}%; overflow: hidden; page-break-inside: avoid; }
section + section { page-break-before: always; }
svg { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
</style>
</head>
<body>${pageSvgs.map(svg => `<section>${svg}</section>`).join('')}</body>
</html>`;
}
