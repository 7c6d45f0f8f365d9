import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';

interface FavoriteIconProps {
  isFavorite: boolean;
  size: number;
}

export function FavoriteIcon({ isFavorite, size }: FavoriteIconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box pointerEvents="none">
      <Heart
        size={size}
        strokeWidth={1.8}
        color={isFavorite ? colors.accentText : colors.text}
        fill={isFavorite ? colors.accent : 'none'}
      />
    </Box>
  );
}
