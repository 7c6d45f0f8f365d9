import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLocalDate } from '../../../domain/common/localDate';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { joinDetails } from '../markers/markerText';
import { RATINGS, RatingStar } from './RatingStar';

interface DiaryEntrySummaryProps {
  entry: DiaryEntry;
}

export function DiaryEntrySummary({ entry }: DiaryEntrySummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { title, date, hours, rating, notes } = entry;
  return (
    <Box gap="xs">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Box
        flexDirection="row"
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap="s"
      >
        <Text variant="bodyMuted" flexShrink={1}>
          {joinDetails(
            formatDate(parseLocalDate(date)),
            hours !== undefined && t('diary.hours.value', { hours: formatNumber(hours) }),
          )}
        </Text>
        {rating !== undefined && (
          <Box
            accessible
            role="img"
            aria-label={t('diary.rating.value', { rating })}
            flexDirection="row"
            gap="xxs"
          >
            {RATINGS.map(starRating => (
              <RatingStar key={starRating} size={18} isFilled={starRating <= rating} />
            ))}
          </Box>
        )}
      </Box>
      {notes ? (
        <Card marginTop="m" padding="m" gap="xs">
          <Text role="heading" variant="captionStrong" color="textMuted">
            {t('diary.notes')}
          </Text>
          <Text selectable>{notes}</Text>
        </Card>
      ) : null}
    </Box>
  );
}
