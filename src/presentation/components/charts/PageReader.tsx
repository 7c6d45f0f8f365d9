import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { readChartPage } from '../../../domain/charts/readChartPage';
import type { PixelImage } from '../../../domain/color/pixelImage';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { useSession } from '../../store/contexts';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { ScrollContent } from '../common/ScrollContent';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { ChartIllustration } from './ChartIllustration';
import { formatChartPage } from './chartText';
import { PageReview, type PageReviewProps } from './PageReview';
import { SkippedBoxNotices } from './SkippedBoxNotices';

interface PageReaderProps extends Omit<PageReviewProps, 'pageReading'> {
  pixels: PixelImage;
  onPickPhoto: (source: PhotoSource) => void;
}

/** Reads the boxes of `page`, then shows their review, or asks for another photo if none was read. */
export function PageReader({
  pixels,
  page,
  onPickPhoto,
  ...reviewProps
}: PageReaderProps): ReactElement {
  const { t } = useTranslation();
  const { getCatalog } = useSession();
  // Reading takes several frames, so it runs in a deferred render that follows the loading state.
  const deferredPage = useDeferredValue(page, null);
  const pageReading = useMemo(
    () => deferredPage && readChartPage(pixels, deferredPage, getCatalog()),
    [pixels, deferredPage, getCatalog],
  );

  if (!pageReading) {
    return <LoadingState message={t('charts.review.reading')} />;
  }

  if (pageReading.readings.length === 0) {
    return (
      <ScrollContent gap="s">
        <SkippedBoxNotices skippedMarkers={pageReading.skippedMarkers} />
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

  return <PageReview page={page} pageReading={pageReading} {...reviewProps} />;
}
