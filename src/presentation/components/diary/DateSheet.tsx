import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Calendar } from 'react-native-calendars';
import { getFirstWeekday } from '../../../domain/diary/firstWeekday';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { setCalendarLocale } from './calendarLocale';
import { useDiaryFormatters } from './useDiaryFormatters';

/** Every date is `YYYY-MM-DD`. */
interface DateSheetProps {
  selectedDate: string;
  /** Also the latest date that can be selected. */
  currentDate: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** Fits a month of six weeks, so that the month buttons stay in position between months. */
const CALENDAR_HEIGHT = 340;

export function DateSheet({
  selectedDate,
  currentDate,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const { t } = useTranslation();
  const { localeTag } = useFormatters();
  const formatters = useDiaryFormatters();
  useLayoutEffect(() => setCalendarLocale(localeTag, formatters), [localeTag, formatters]);

  function selectDate(date: string): void {
    onClose();
    onSelect(date);
  }

  return (
    <Sheet title={t('diary.date.label')} onClose={onClose}>
      <ScrollContent gap="s">
        <Box minHeight={CALENDAR_HEIGHT}>
          <Calendar
            initialDate={selectedDate}
            maxDate={currentDate}
            markedDates={{ [selectedDate]: { selected: true } }}
            firstDay={getFirstWeekday(localeTag)}
            hideExtraDays
            customHeader={CalendarHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            onDayPress={({ dateString }) => selectDate(dateString)}
          />
        </Box>
        <Button
          variant="secondary"
          label={t('diary.date.today')}
          onPress={() => selectDate(currentDate)}
        />
      </ScrollContent>
    </Sheet>
  );
}
