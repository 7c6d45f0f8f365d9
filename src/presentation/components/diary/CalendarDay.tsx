import type { ComponentProps, ReactElement } from 'react';
import type { CalendarProps } from 'react-native-calendars';
import { parseLocalDate } from '../../../domain/common/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPACT_FONT_SCALE, MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

type CalendarDayProps = ComponentProps<NonNullable<CalendarProps['dayComponent']>>;

const CIRCLE_SIZE = 38;

/** Replaces the library's day, which is a 32 pt target with English screen reader states. */
export function CalendarDay({
  date,
  marking,
  state,
  onPress,
}: CalendarDayProps): ReactElement | null {
  const { formatDate } = useFormatters();
  if (!date) {
    return null;
  }
  const isSelected = marking?.selected ?? false;
  return (
    <Touchable
      aria-label={formatDate(parseLocalDate(date.dateString))}
      aria-selected={isSelected}
      disabled={state === 'disabled'}
      onPress={() => onPress?.(date)}
      alignSelf="stretch"
      alignItems="center"
      justifyContent="center"
      height={MIN_TARGET_SIZE}
    >
      <Box
        width={CIRCLE_SIZE}
        height={CIRCLE_SIZE}
        alignItems="center"
        justifyContent="center"
        borderRadius="round"
        borderWidth={state === 'today' ? 1 : 0}
        borderColor="accent"
        backgroundColor={isSelected ? 'accent' : 'transparent'}
      >
        <Text
          variant={isSelected ? 'bodyStrong' : undefined}
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {date.day}
        </Text>
      </Box>
    </Touchable>
  );
}
