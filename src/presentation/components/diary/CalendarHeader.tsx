import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../store/contexts';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { listWeekdayDates } from './calendarLocale';
import { PeriodStepper } from './PeriodStepper';
import { useDiaryFormatters } from './useDiaryFormatters';

/** The props that Calendar passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: Pick<Date, 'getFullYear' | 'getMonth'>;
  firstDay: number;
  addMonth: (monthCount: number) => void;
}

/** Replaces the library's header, whose screen reader actions are named in English only. */
export function CalendarHeader({ month, firstDay, addMonth }: CalendarHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatMonthAndYear, formatShortWeekday } = useDiaryFormatters();
  const monthDate = new Date(month.getFullYear(), month.getMonth(), 15);
  const nextMonthStart = new Date(month.getFullYear(), month.getMonth() + 1);
  return (
    <>
      <PeriodStepper
        title={formatMonthAndYear(monthDate)}
        previousButton={{ label: t('diary.date.previousMonth'), onPress: () => addMonth(-1) }}
        nextButton={{
          label: t('diary.date.nextMonth'),
          isDisabled: nextMonthStart > clock.getCurrentDate(),
          onPress: () => addMonth(1),
        }}
      />
      <Box aria-hidden flexDirection="row" paddingVertical="s">
        {listWeekdayDates(firstDay).map(date => (
          <Text
            key={date.getDay()}
            variant="caption"
            textAlign="center"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            flex={1}
          >
            {formatShortWeekday(date)}
          </Text>
        ))}
      </Box>
    </>
  );
}
