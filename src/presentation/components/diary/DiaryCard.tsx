import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseLocalDate } from '../../../domain/common/localDate';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { joinDetails } from '../markers/markerText';
import { DiaryCover } from './DiaryCover';
import { RatingStar } from './RatingStar';
import { useDiaryFormatters } from './useDiaryFormatters';

interface DiaryCardProps {
  entry: DiaryEntry;
  isSelected: boolean;
  onPress: (entryId: string) => void;
}

export const DiaryCard = memo(({ entry, isSelected, onPress }: DiaryCardProps): ReactElement => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatDayAndMonth } = useDiaryFormatters();
  const { title, date, hours, rating } = entry;
  const details = joinDetails(
    formatDayAndMonth(parseLocalDate(date)),
    hours !== undefined && t('diary.hours.value', { hours: formatNumber(hours) }),
  );
  const ratingLabel = rating !== undefined && t('diary.rating.value', { rating });
  return (
    <Touchable
      aria-label={joinDetails(title, details, ratingLabel)}
      aria-selected={isSelected}
      onPress={() => onPress(entry.id)}
      flexGrow={1}
    >
      <Card isSelected={isSelected} flexGrow={1}>
        <DiaryCover entry={entry} />
        <Box
          flexGrow={1}
          justifyContent="space-between"
          padding="m"
          gap="xxs"
          backgroundColor={isSelected ? 'accentSurface' : 'transparent'}
        >
          <Text variant="labelStrong" numberOfLines={2}>
            {title}
          </Text>
          <Box flexDirection="row" alignItems="center" gap="xxs">
            <Text variant="caption" flex={1}>
              {details}
            </Text>
            {rating !== undefined && (
              <>
                <RatingStar size={12} isFilled />
                <Text variant="captionStrong">{rating}</Text>
              </>
            )}
          </Box>
        </Box>
      </Card>
    </Touchable>
  );
});
DiaryCard.displayName = 'DiaryCard';
