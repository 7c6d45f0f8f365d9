import { listDistinctInks } from '../catalog/distinctInks';
import { sortMarkers } from '../catalog/sortMarkers';
import { groupBy } from '../common/groupBy';
import { hasColor, isCustomMarker, type Marker } from '../entities/marker';
import type { BlankChart, ChartLayout, PaperSize } from '../entities/printedChart';
import { BOXES_PER_PAGE } from './pageGeometry';

export const CHART_ORDERS = ['hue', 'code'] as const;
export type ChartOrder = (typeof CHART_ORDERS)[number];

/** A brand or a series that a chart can be limited to. */
export interface ChartScope {
  id: string;
  name: string;
  inks: Marker[];
}

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PH', 'PR', 'VE'];

/** `languageTag` is the device's first BCP 47 tag. */
export function getDefaultPaperSize(languageTag = ''): PaperSize {
  return languageTag.split('-').some(subtag => LETTER_REGIONS.includes(subtag)) ? 'letter' : 'a4';
}

/** Returns the first marker of each ink in `markers`, without blenders. */
export function listChartInks(markers: readonly Marker[]): Marker[] {
  return listDistinctInks(markers.filter(hasColor));
}

/** Returns each brand of `ownedMarkers`, followed by its series when the user owns several. */
export function listChartScopes(ownedMarkers: readonly Marker[]): ChartScope[] {
  const markersByBrandId = groupBy(ownedMarkers.filter(hasColor), ({ brandId }) => brandId);
  return [...markersByBrandId].flatMap(([brandId, brandMarkers]) => {
    const { brandName } = brandMarkers[0];
    const brandScope = { id: brandId, name: brandName, inks: listChartInks(brandMarkers) };
    const markersBySeriesId = groupBy(brandMarkers, ({ seriesId }) => seriesId);
    const seriesScopes = [...markersBySeriesId]
      .filter(([, inks]) => !isCustomMarker(inks[0]))
      .map(([id, inks]) => ({ id, name: `${brandName} ${inks[0].seriesName}`, inks }));
    return markersBySeriesId.size > 1 ? [brandScope, ...seriesScopes] : [brandScope];
  });
}

/** Sorts `inks` and splits them into pages of at most BOXES_PER_PAGE. */
export function paginateInks(inks: readonly Marker[], order: ChartOrder): Marker[][] {
  const sortedInks = sortMarkers(inks, order);
  return Array.from({ length: Math.ceil(inks.length / BOXES_PER_PAGE) }, (_, pageIndex) =>
    sortedInks.slice(pageIndex * BOXES_PER_PAGE, (pageIndex + 1) * BOXES_PER_PAGE),
  );
}

function getLayoutKey({ paperSize, markerIdsByPage }: ChartLayout): string {
  return JSON.stringify([paperSize, markerIdsByPage]);
}

/** A reprint of one of `printedCharts` keeps its chartNumber. Any other chart gets the next one. */
export function createBlankChart(
  pages: readonly (readonly Marker[])[],
  paperSize: PaperSize,
  printedCharts: readonly BlankChart[],
): BlankChart {
  const layout = { paperSize, markerIdsByPage: pages.map(page => page.map(({ id }) => id)) };
  const layoutKey = getLayoutKey(layout);
  const identicalChart = printedCharts.find(chart => getLayoutKey(chart) === layoutKey);
  const highestNumber = Math.max(0, ...printedCharts.map(({ chartNumber }) => chartNumber));
  return { ...layout, chartNumber: identicalChart?.chartNumber ?? highestNumber + 1 };
}
