import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { DiaryFormValues } from '../../../domain/diary/diaryForm';
import { MAX_HOURS, parseHours } from '../../../domain/diary/hours';
import { useFormatters } from '../../hooks/useFormatters';
import { FormField } from '../common/FormField';

interface HoursFieldProps {
  control: Control<DiaryFormValues>;
}

export function HoursField({ control }: HoursFieldProps): ReactElement {
  const { t } = useTranslation();
  const example = useFormatters().formatNumber(1.5);

  function validateHours(hoursText: string): string | true {
    const { status } = parseHours(hoursText);
    return status === 'valid' || t(`diary.hours.${status}`, { example, limit: MAX_HOURS });
  }

  return (
    <FormField
      control={control}
      name="hoursText"
      label={t('diary.hours.label')}
      hint={t('diary.hours.hint', { example })}
      inputMode="decimal"
      rules={{ validate: (_, { hoursText }) => validateHours(hoursText) }}
    />
  );
}
