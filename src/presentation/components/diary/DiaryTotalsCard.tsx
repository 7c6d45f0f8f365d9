import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { calculateTotals } from '../../../domain/diary/diaryTotals';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { useDiaryFormatters } from './useDiaryFormatters';

interface DiaryTotalsCardProps {
  entries: readonly DiaryEntry[];
}

const METRICS = ['artworkCount', 'hours', 'averageRating'] as const;

export function DiaryTotalsCard({ entries }: DiaryTotalsCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTotal } = useDiaryFormatters();
  const totals = useMemo(() => calculateTotals(entries), [entries]);
  return (
    <Card flexDirection="row" paddingVertical="m">
      {METRICS.map((metric, metricIndex) => {
        const label = t(`diary.metrics.${metric}`);
        const value = totals[metric];
        const valueText = value === undefined ? '–' : formatTotal(value);
        return (
          <Box
            key={metric}
            accessible
            aria-label={`${label}: ${valueText}`}
            flex={1}
            alignItems="center"
            paddingHorizontal="xs"
            borderLeftWidth={metricIndex > 0 ? 1 : 0}
            borderColor="divider"
          >
            <Text
              variant="title"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {valueText}
            </Text>
            <Text variant="caption" textAlign="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {label}
            </Text>
          </Box>
        );
      })}
    </Card>
  );
}
