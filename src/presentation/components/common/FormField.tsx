import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name' | 'rules'>;

/** A TextField bound to a react-hook-form string field. `lengthLimit` is validated automatically. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { lengthLimit } = fieldProps;
  const maxLength = lengthLimit && {
    value: lengthLimit,
    message: t('common.tooLong', { limit: formatNumber(lengthLimit) }),
  };
  const { field, fieldState } = useController({ control, name, rules: { maxLength, ...rules } });
  return (
    <TextField
      {...fieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      errorMessage={fieldState.error?.message}
    />
  );
}
