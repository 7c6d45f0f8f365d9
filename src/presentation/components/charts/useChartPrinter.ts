import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createChartHtml } from '../../../data/charts/chartHtml';
import type { BlankChart } from '../../../domain/entities/printedChart';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useServices } from '../../store/contexts';
import type { ChartDocument } from './useChartDocument';

interface ChartPrinter {
  isPrinting: boolean;
  printChart(chartDocument: ChartDocument): Promise<void>;
}

/** Draws one page per frame, so that the screen stays responsive for a long chart. */
async function createPageSvgs({ pageCount, createPageSvg }: ChartDocument): Promise<string[]> {
  const pageSvgs: string[] = [];
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    await new Promise(resolve => requestAnimationFrame(resolve));
    pageSvgs.push(createPageSvg(pageIndex));
  }
  return pageSvgs;
}

export function useChartPrinter(): ChartPrinter {
  const { t } = useTranslation();
  const { printer, clock } = useServices();
  const chartStore = useRecordStore('printedCharts');
  const { showMessage } = useSnackbar();
  const [isPrinting, setIsPrinting] = useState(false);
  // The Android print module holds one job, and a second tap can precede the `isPrinting` render.
  const isJobRunning = useRef(false);

  function storeChart(blankChart: BlankChart): void {
    const id = `chart${blankChart.chartNumber}`;
    if (!chartStore.getState().has(id)) {
      chartStore.saveRecord({ ...blankChart, id, createdAt: clock.getCurrentDate().toISOString() });
    }
  }

  async function printChart(chartDocument: ChartDocument): Promise<void> {
    if (isJobRunning.current) {
      return;
    }
    isJobRunning.current = true;
    setIsPrinting(true);
    // The print dialog does not reliably report whether it printed, so the chart is stored first.
    if (chartDocument.blankChart) {
      storeChart(chartDocument.blankChart);
    }
    try {
      const title = t('charts.title');
      const pageSvgs = await createPageSvgs(chartDocument);
      await printer.printHtml(createChartHtml(title, chartDocument.paperSize, pageSvgs), title);
    } catch {
      showMessage(t('charts.printFailed'));
    } finally {
      isJobRunning.current = false;
      setIsPrinting(false);
    }
  }

  return { isPrinting, printChart };
}
