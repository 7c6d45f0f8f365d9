import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { getContrastingTextColor } from '../../../domain/color/contrast';
import { type ColorToken, useAppTheme } from '../../theme/theme';
import { Box } from './Box';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  /** The swatch colour behind the icon. When set, the icon is black or white by contrast. */
  backgroundHex?: string;
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  backgroundHex,
}: IconProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Box pointerEvents="none">
      <Glyph
        size={size}
        strokeWidth={size < 16 ? 2.4 : 1.8}
        color={backgroundHex ? getContrastingTextColor(backgroundHex) : colors[color]}
      />
    </Box>
  );
}
