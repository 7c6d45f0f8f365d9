import type { TFunction } from 'i18next';
import type { BlankChart } from '../../../domain/entities/printedChart';
import { joinDetails } from '../markers/markerText';

/** "Page 1 of 3". */
export function formatPageNumber(t: TFunction, pageIndex: number, pageCount: number): string {
  return t('charts.pageNumber', { number: pageIndex + 1, total: pageCount });
}

/** "Chart 2 · Page 1 of 3". */
export function formatChartPage(t: TFunction, chart: BlankChart, pageIndex: number): string {
  return joinDetails(
    t('charts.chartNumber', { number: chart.chartNumber }),
    formatPageNumber(t, pageIndex, chart.markerIdsByPage.length),
  );
}
