import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from './Box';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputProps, 'maxLength'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Shows a counter. Longer text is never cut off, so the caller must reject it. */
  lengthLimit?: number;
}

export function TextField({
  label,
  hint,
  errorMessage,
  lengthLimit,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { formatNumber } = useFormatters();
  const length = inputProps.value?.length ?? 0;
  useAnnouncement(errorMessage);
  return (
    <Box gap="xs">
      <Text variant="labelStrong">{label}</Text>
      <Box
        flexDirection="row"
        borderRadius="swatch"
        borderWidth={1}
        borderColor={errorMessage ? 'error' : 'outline'}
        backgroundColor="surface"
      >
        <Input aria-label={label} {...inputProps} />
      </Box>
      <Box flexDirection="row" gap="m">
        <Box flex={1}>
          {errorMessage ? (
            <Text role="alert" variant="caption" color="error">
              {errorMessage}
            </Text>
          ) : null}
          {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
        </Box>
        {lengthLimit !== undefined && (
          <Text variant="caption" color={length > lengthLimit ? 'error' : 'textMuted'}>
            {formatNumber(length)}/{formatNumber(lengthLimit)}
          </Text>
        )}
      </Box>
    </Box>
  );
}
