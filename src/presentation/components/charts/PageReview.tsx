import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlignedPage } from '../../../domain/charts/pageAlignment';
import { type BoxReading, readChartPage } from '../../../domain/charts/readChartPage';
import type { PixelImage } from '../../../domain/color/pixelImage';
import { toggleItem } from '../../../domain/common/toggleItem';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { useCatalog } from '../../hooks/useCollection';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { CardRow } from '../common/CardRow';
import { EmptyState } from '../common/EmptyState';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { VirtualList } from '../common/VirtualList';
import { useSaveMeasurements } from '../measuredColor/useSaveMeasurements';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { ChartIllustration } from './ChartIllustration';
import { formatChartPage } from './chartText';
import { ReadingRow } from './ReadingRow';
import { SkippedBoxNotices } from './SkippedBoxNotices';

interface PageReviewProps {
  pixels: PixelImage;
  page: AlignedPage;
  onAdjust: () => void;
  onPickPhoto: (source: PhotoSource) => void;
  onSaved: () => void;
}

/** Lists the colours read from a page for the user to save. Large changes come first, unselected. */
export function PageReview({
  pixels,
  page,
  onAdjust,
  onPickPhoto,
  onSaved,
}: PageReviewProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const saveMeasurements = useSaveMeasurements();
  const [{ readings, skippedMarkers }] = useState(() => readChartPage(pixels, page, catalog));
  const largeChanges = readings.filter(({ status }) => status === 'largeChange');
  const plausibleReadings = readings.filter(({ status }) => status === 'plausible');
  const [selectedReadings, setSelectedReadings] = useState(plausibleReadings);
  const toggleReading = useCallback(
    (reading: BoxReading) => setSelectedReadings(selection => toggleItem(selection, reading)),
    [],
  );
  useDiscardGuard(selectedReadings.length > 0);

  function saveSelection(): void {
    saveMeasurements(selectedReadings);
    onSaved();
  }

  if (readings.length === 0) {
    return (
      <ScrollContent gap="s">
        <SkippedBoxNotices skippedMarkers={skippedMarkers} />
        <EmptyState
          title={t('charts.review.nothingRead')}
          message={formatChartPage(t, page.chart, page.pageIndex)}
          illustration={<ChartIllustration />}
        >
          <PhotoSourceButtons onSelect={onPickPhoto} />
        </EmptyState>
      </ScrollContent>
    );
  }

  const header = (
    <Box gap="s" paddingTop="xs" paddingBottom="m">
      <Box gap="xxs">
        <Text role="heading" variant="sheetTitle">
          {formatChartPage(t, page.chart, page.pageIndex)}
        </Text>
        <Text variant="label" color="textMuted">
          {t('charts.review.legend')}
        </Text>
      </Box>
      <SkippedBoxNotices skippedMarkers={skippedMarkers} />
      {largeChanges.length > 0 && (
        <Notice
          tone="warning"
          title={t('charts.review.largeChanges', { count: largeChanges.length })}
          message={t('charts.review.largeChangeHint')}
        />
      )}
    </Box>
  );

  return (
    <>
      <VirtualList
        data={[...largeChanges, ...plausibleReadings]}
        keyExtractor={({ marker }) => marker.id}
        ListHeaderComponent={header}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === readings.length - 1}>
            <ReadingRow
              reading={item}
              isSelected={selectedReadings.includes(item)}
              onToggle={toggleReading}
            />
          </CardRow>
        )}
      />
      <Footer>
        <Button flex={1} variant="secondary" label={t('charts.review.adjust')} onPress={onAdjust} />
        <Button
          flex={2}
          label={t('charts.review.save', { count: selectedReadings.length })}
          isDisabled={selectedReadings.length === 0}
          onPress={saveSelection}
        />
      </Footer>
    </>
  );
}
