import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseLocalDate } from '../../../domain/common/localDate';
import type { DiaryFormValues } from '../../../domain/diary/diaryForm';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { DateSheet } from './DateSheet';

interface DateFieldProps {
  control: Control<DiaryFormValues>;
  /** `YYYY-MM-DD`. */
  currentDate: string;
}

export function DateField({ control, currentDate }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { field } = useController({ control, name: 'date' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dateText = formatDate(parseLocalDate(field.value));
  return (
    <Box gap="xs">
      <Text variant="labelStrong">{t('diary.date.label')}</Text>
      <Touchable
        aria-label={`${t('diary.date.label')}, ${dateText}`}
        onPress={() => setIsSheetOpen(true)}
        flexDirection="row"
        alignItems="center"
        gap="m"
        padding="m"
        borderRadius="swatch"
        borderWidth={1}
        borderColor="outline"
        backgroundColor="surface"
      >
        <Text flex={1}>{dateText}</Text>
        <Icon icon={CalendarDays} size={20} color="accentText" />
      </Touchable>
      {isSheetOpen && (
        <DateSheet
          selectedDate={field.value}
          currentDate={currentDate}
          onSelect={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Box>
  );
}
