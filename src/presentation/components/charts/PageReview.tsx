import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AlignedPage } from '../../../domain/charts/pageAlignment';
import type { PageReading } from '../../../domain/charts/readChartPage';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { CardRow } from '../common/CardRow';
import { Footer } from '../common/Footer';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { VirtualList } from '../common/VirtualList';
import { useSaveMeasurements } from '../measuredColor/useSaveMeasurements';
import { formatChartPage } from './chartText';
import { ReadingRow } from './ReadingRow';
import { SkippedBoxNotices } from './SkippedBoxNotices';

export interface PageReviewProps {
  page: AlignedPage;
  pageReading: PageReading;
  /** The user's own choices by marker id. Any other reading is selected if it is plausible. */
  selectionOverrides: ReadonlyMap<string, boolean>;
  onChangeSelection: (markerId: string, isSelected: boolean) => void;
  onAdjust: () => void;
  onSaved: () => void;
}

/** Lists the colours read from a page for the user to save. Large changes come first, unselected. */
export function PageReview({
  page,
  pageReading: { readings, skippedMarkers },
  selectionOverrides,
  onChangeSelection,
  onAdjust,
  onSaved,
}: PageReviewProps): ReactElement {
  const { t } = useTranslation();
  const saveMeasurements = useSaveMeasurements();
  const largeChanges = readings.filter(({ status }) => status === 'largeChange');
  const plausibleReadings = readings.filter(({ status }) => status === 'plausible');
  const selectedReadings = readings.filter(
    ({ marker, status }) => selectionOverrides.get(marker.id) ?? status === 'plausible',
  );
  useDiscardGuard(selectedReadings.length > 0);

  function saveSelection(): void {
    saveMeasurements(selectedReadings);
    onSaved();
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
              onChangeSelection={onChangeSelection}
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
