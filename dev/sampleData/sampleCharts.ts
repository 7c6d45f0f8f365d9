import type { UserData } from '../../src/data/storage/recordTypes';
import { resolveMarkers } from '../../src/domain/catalog/resolveMarker';
import {
  createBlankChart,
  listChartInks,
  paginateInks,
} from '../../src/domain/charts/chartContent';
import { createSampleCollection } from './sampleCollection';
import type { SampleContext } from './sampleContext';

/** A blank chart of the sample collection that has been printed and not yet read. */
export function createSampleCharts(context: SampleContext): Pick<UserData, 'printedCharts'> {
  const { ownedMarkers = [] } = createSampleCollection(context);
  const markerIds = ownedMarkers.map(({ markerId }) => markerId);
  const inks = listChartInks(resolveMarkers(context.catalog, markerIds));
  const chart = createBlankChart(paginateInks(inks, 'hue'), 'a4', []);
  return {
    printedCharts: [{ ...chart, id: 'chart1', createdAt: context.currentDate.toISOString() }],
  };
}
