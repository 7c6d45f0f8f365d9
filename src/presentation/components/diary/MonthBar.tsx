import type { ReactElement } from 'react';
import { parseMonth } from '../../../domain/diary/months';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { useDiaryFormatters } from './useDiaryFormatters';

interface MonthBarProps {
  /** `YYYY-MM`. */
  month: string;
  value: number;
  /** The value of the tallest bar in the chart. */
  maxValue: number;
}

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 112;
const VALUE_LABEL_HEIGHT = 22;
/** From this value on, a decimal would make the label wider than its column. */
const MIN_ROUNDED_VALUE = 10;

export function MonthBar({ month, value, maxValue }: MonthBarProps): ReactElement {
  const { formatMonthAndYear, formatNarrowMonth, formatTotal } = useDiaryFormatters();
  const date = parseMonth(month);
  const heightFraction = value > 0 ? value / maxValue : 0;
  return (
    <Box
      accessible
      aria-label={`${formatMonthAndYear(date)}: ${formatTotal(value)}`}
      flex={1}
      gap="xs"
    >
      <Box
        height={MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT}
        alignItems="center"
        justifyContent="flex-end"
        gap="xxs"
      >
        {value > 0 && (
          <Text
            variant="microStrong"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatTotal(value >= MIN_ROUNDED_VALUE ? Math.round(value) : value)}
          </Text>
        )}
        <Box
          width="68%"
          height={Math.max(MIN_BAR_HEIGHT, heightFraction * MAX_BAR_HEIGHT)}
          borderRadius="small"
          backgroundColor={value > 0 ? 'accent' : 'outline'}
        />
      </Box>
      <Text variant="micro" textAlign="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatNarrowMonth(date)}
      </Text>
    </Box>
  );
}
