import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  calculateMonthTotals,
  findMonthRange,
  PERIOD_MONTH_COUNT,
} from '../../../domain/diary/diaryTotals';
import { addMonths, getMonth, parseMonth } from '../../../domain/diary/months';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { useLocalDate } from '../../hooks/useLocalDate';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { MonthBar } from './MonthBar';
import { PeriodStepper } from './PeriodStepper';
import { useDiaryFormatters } from './useDiaryFormatters';

interface MonthChartProps {
  entries: readonly DiaryEntry[];
}

const CHART_METRICS = ['artworkCount', 'hours'] as const;
type ChartMetric = (typeof CHART_METRICS)[number];

export function MonthChart({ entries }: MonthChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortMonthAndYear } = useDiaryFormatters();
  const currentMonth = getMonth(useLocalDate());
  const { firstMonth, lastMonth } = useMemo(
    () => findMonthRange(entries, currentMonth),
    [entries, currentMonth],
  );
  const [metric, setMetric] = useState<ChartMetric>('artworkCount');
  const [endMonth, setEndMonth] = useState(lastMonth);
  const monthTotals = useMemo(() => calculateMonthTotals(entries, endMonth), [entries, endMonth]);
  const startMonth = monthTotals[0].month;
  const maxValue = Math.max(...monthTotals.map(totals => totals[metric]));

  return (
    <Section title={t('diary.statistics.byMonth')}>
      <Card paddingHorizontal="s" paddingTop="xs" paddingBottom="s" gap="m">
        <PeriodStepper
          title={[startMonth, endMonth].map(parseMonth).map(formatShortMonthAndYear).join(' – ')}
          previousButton={{
            label: t('diary.statistics.earlier'),
            isDisabled: startMonth <= firstMonth,
            onPress: () => setEndMonth(addMonths(endMonth, -PERIOD_MONTH_COUNT)),
          }}
          nextButton={{
            label: t('diary.statistics.later'),
            isDisabled: endMonth >= lastMonth,
            onPress: () => setEndMonth(addMonths(endMonth, PERIOD_MONTH_COUNT)),
          }}
        />
        <Box flexDirection="row" alignItems="flex-end">
          {monthTotals.map(totals => (
            <MonthBar
              key={totals.month}
              month={totals.month}
              value={totals[metric]}
              maxValue={maxValue}
            />
          ))}
        </Box>
        <SegmentedControl
          label={t('diary.statistics.byMonth')}
          values={CHART_METRICS}
          selectedValue={metric}
          getLabel={value => t(`diary.metrics.${value}`)}
          onSelect={setMetric}
        />
      </Card>
    </Section>
  );
}
