import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getMatchQuality, type MatchQuality } from '../../../domain/matching/matchQuality';
import { useFormatters } from '../../hooks/useFormatters';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';

interface QualityLabelProps {
  deltaE: number;
  /** Puts the word and the dots on one line, aligned to the start. */
  isInline?: boolean;
}

const INLINE_LAYOUT = { flexDirection: 'row', flexWrap: 'wrap', columnGap: 's' } as const;
const STACKED_LAYOUT = { alignItems: 'flex-end', gap: 'xxs' } as const;
const DOT_NUMBERS = [1, 2, 3, 4];
const FILLED_DOT_COUNTS: Record<MatchQuality, number> = {
  nearIdentical: 4,
  close: 3,
  rough: 2,
  noGoodMatch: 1,
};

/** The match quality as a word, dots and ΔE. */
export function QualityLabel({ deltaE, isInline }: QualityLabelProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeltaE } = useFormatters();
  const quality = getMatchQuality(deltaE);
  return (
    <Box {...(isInline ? INLINE_LAYOUT : STACKED_LAYOUT)}>
      <Text variant="captionStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(`markers.quality.${quality}`)}
      </Text>
      <Box flexDirection="row" alignItems="center" gap="xxs">
        {DOT_NUMBERS.map(dotNumber => (
          <Box
            key={dotNumber}
            width={5}
            height={5}
            borderRadius="round"
            backgroundColor={dotNumber <= FILLED_DOT_COUNTS[quality] ? 'accentText' : 'outline'}
          />
        ))}
        <Text variant="micro" marginLeft="xs" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {formatDeltaE(deltaE)}
        </Text>
      </Box>
    </Box>
  );
}
