import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { MAX_RATING } from '../../../domain/entities/diaryEntry';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';

export const RATINGS = Array.from({ length: MAX_RATING }, (_, ratingIndex) => ratingIndex + 1);

interface RatingStarProps {
  size: number;
  isFilled: boolean;
}

export function RatingStar({ size, isFilled }: RatingStarProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box pointerEvents="none">
      <Star
        size={size}
        strokeWidth={1.4}
        color={isFilled ? colors.accentText : colors.textMuted}
        fill={isFilled ? colors.accent : 'none'}
      />
    </Box>
  );
}
