import type { ReactElement } from 'react';
import appConfig from '../../../../app.json';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from './Box';
import { Logo } from './Logo';
import { Text } from './Text';

export function Wordmark(): ReactElement {
  return (
    <Box flexDirection="row" alignItems="center" gap="s">
      <Logo size={38} />
      <Text
        role="heading"
        variant="display"
        fontSize={34}
        lineHeight={42}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {appConfig.expo.name}
      </Text>
    </Box>
  );
}
