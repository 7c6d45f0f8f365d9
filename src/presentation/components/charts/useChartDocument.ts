import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createBlankPageSvg, createFilledPageSvg } from '../../../data/charts/chartSvg';
import {
  type ChartOrder,
  type ChartScope,
  createBlankChart,
  paginateInks,
} from '../../../domain/charts/chartContent';
import { calculatePageCode } from '../../../domain/charts/pageCode';
import type { BlankChart, PaperSize } from '../../../domain/entities/printedChart';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../store/contexts';
import { joinDetails } from '../markers/markerText';
import { formatChartPage, formatPageNumber } from './chartText';

export const CHART_STYLES = ['filled', 'blank'] as const;
export type ChartStyle = (typeof CHART_STYLES)[number];

export interface ChartOptions {
  style: ChartStyle;
  order: ChartOrder;
  paperSize: PaperSize;
}

export interface ChartDocument {
  paperSize: PaperSize;
  pageCount: number;
  /** Undefined for a filled chart. */
  blankChart?: BlankChart;
  /** The same string is previewed and printed. */
  createPageSvg(pageIndex: number): string;
}

export function useChartDocument(
  scope: ChartScope,
  { style, order, paperSize }: ChartOptions,
): ChartDocument {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { clock } = useServices();
  const printedCharts = useRecords('printedCharts');
  const { inks } = scope;
  const pages = useMemo(() => paginateInks(inks, order), [inks, order]);
  const blankChart = useMemo(
    () =>
      style === 'blank'
        ? createBlankChart(pages, paperSize, [...printedCharts.values()])
        : undefined,
    [style, pages, paperSize, printedCharts],
  );
  const hasBrandLabels = inks.some(({ brandId }) => brandId !== inks[0].brandId);

  function createPageSvg(pageIndex: number): string {
    const page = { paperSize, markers: pages[pageIndex], hasBrandLabels, title: scope.name };
    if (blankChart) {
      const footer = t('charts.sheet.footer', { page: formatChartPage(t, blankChart, pageIndex) });
      return createBlankPageSvg(
        { ...page, subtitle: t('charts.sheet.instruction'), footer },
        calculatePageCode(blankChart, pageIndex),
      );
    }
    const subtitle = joinDetails(
      t('markers.colorCount', { count: inks.length }),
      formatDate(clock.getCurrentDate()),
    );
    const footer = t('charts.sheet.footer', { page: formatPageNumber(t, pageIndex, pages.length) });
    return createFilledPageSvg({ ...page, subtitle, footer }, t('markers.measured'));
  }

  return { paperSize, pageCount: pages.length, blankChart, createPageSvg };
}
