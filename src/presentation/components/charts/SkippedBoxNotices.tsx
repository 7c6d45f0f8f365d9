import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PageReading, SKIP_REASONS } from '../../../domain/charts/readChartPage';
import type { Marker } from '../../../domain/entities/marker';
import { Notice } from '../common/Notice';

type SkippedBoxNoticesProps = Pick<PageReading, 'skippedMarkers'>;

const MAX_LISTED_CODE_COUNT = 8;

function formatCodes(markers: readonly Marker[]): string {
  const codes = markers.slice(0, MAX_LISTED_CODE_COUNT).map(({ code }) => code);
  return codes.join(', ') + (markers.length > codes.length ? '…' : '');
}

/** One notice for each reason for which boxes were not measured. */
export function SkippedBoxNotices({ skippedMarkers }: SkippedBoxNoticesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {SKIP_REASONS.filter(reason => skippedMarkers[reason].length > 0).map(reason => (
        <Notice
          key={reason}
          tone={reason === 'empty' ? 'info' : 'warning'}
          title={t('charts.review.skipped', {
            count: skippedMarkers[reason].length,
            codes: formatCodes(skippedMarkers[reason]),
          })}
          message={t(`charts.review.skipReasons.${reason}`)}
        />
      ))}
    </>
  );
}
