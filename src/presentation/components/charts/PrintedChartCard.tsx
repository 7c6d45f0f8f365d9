import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import { hasColor } from '../../../domain/entities/marker';
import type { PrintedChart } from '../../../domain/entities/printedChart';
import { useCatalog } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { joinDetails } from '../markers/markerText';

interface PrintedChartCardProps {
  chart: PrintedChart;
}

/** A printed blank chart, with how many of its inks have been measured. */
export function PrintedChartCard({ chart }: PrintedChartCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const markers = resolveMarkers(useCatalog(), chart.markerIdsByPage.flat()).filter(hasColor);
  const measuredCount = markers.filter(({ isMeasured }) => isMeasured).length;
  const progressText = t('charts.reader.progress', {
    measured: measuredCount,
    total: markers.length,
  });

  return (
    <Card accessible padding="m" marginTop="s">
      <Section title={t('charts.chartNumber', { number: chart.chartNumber })} detail={progressText}>
        <ProgressBar label={progressText} share={measuredCount / Math.max(markers.length, 1)} />
        <Text variant="caption">
          {joinDetails(
            t('charts.pageCount', { count: chart.markerIdsByPage.length }),
            t(`charts.paperSizes.${chart.paperSize}`),
            formatDate(new Date(chart.createdAt)),
          )}
        </Text>
      </Section>
    </Card>
  );
}
