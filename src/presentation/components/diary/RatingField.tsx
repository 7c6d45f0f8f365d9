import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type DiaryFormValues, NO_RATING } from '../../../domain/diary/diaryForm';
import { useServices } from '../../store/contexts';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { RATINGS, RatingStar } from './RatingStar';

interface RatingFieldProps {
  control: Control<DiaryFormValues>;
}

export function RatingField({ control }: RatingFieldProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { field } = useController({ control, name: 'rating' });

  function selectRating(rating: number): void {
    haptics.triggerSelection();
    field.onChange(rating);
  }

  return (
    <Box>
      <Text variant="labelStrong">{t('diary.rating.label')}</Text>
      <Box flexDirection="row" justifyContent="space-between">
        <Box role="radiogroup" aria-label={t('diary.rating.label')} flexDirection="row">
          {RATINGS.map(rating => (
            <Touchable
              key={rating}
              role="radio"
              aria-label={t('diary.rating.value', { rating })}
              aria-checked={rating === field.value}
              onPress={() => selectRating(rating)}
              width={MIN_TARGET_SIZE}
              height={MIN_TARGET_SIZE}
              alignItems="center"
              justifyContent="center"
            >
              <RatingStar size={32} isFilled={rating <= field.value} />
            </Touchable>
          ))}
        </Box>
        {field.value !== NO_RATING && (
          <IconButton
            icon={X}
            size={18}
            color="textMuted"
            label={t('diary.rating.clear')}
            onPress={() => selectRating(NO_RATING)}
          />
        )}
      </Box>
    </Box>
  );
}
