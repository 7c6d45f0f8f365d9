import type { ReactElement } from 'react';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Text, type TextProps } from '../common/Text';

/** A row or column name. Screen readers skip it, because each cell announces both. */
export function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text
      aria-hidden
      variant="caption"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      {...props}
    />
  );
}
