import type { ReactElement } from 'react';
import { getContrastingTextColor } from '../../../domain/color/contrast';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Text, type TextProps } from '../common/Text';

interface SwatchTextProps extends Omit<TextProps, 'style'> {
  backgroundHex: string;
}

/** One line of text on a swatch, in black or white by contrast. It shrinks to fit. */
export function SwatchText({ backgroundHex, ...textProps }: SwatchTextProps): ReactElement {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...textProps}
      style={{ color: getContrastingTextColor(backgroundHex) }}
    />
  );
}
