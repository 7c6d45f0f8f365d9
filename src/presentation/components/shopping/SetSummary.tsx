import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSpectrumMarkers } from '../../../domain/catalog/previewColors';
import { BUY_VERDICTS } from '../../../domain/shopping/buyCheck';
import type { SetCheck } from '../../../domain/shopping/setCheck';
import { COMPACT_FONT_SCALE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';

interface SetSummaryProps {
  setCheck: SetCheck;
}

const MAX_STRIPE_COUNT = 10;

/** The colours and the count of a set's new, near-duplicate and owned markers. */
export function SetSummary({ setCheck }: SetSummaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box flexDirection="row" gap="s">
      {BUY_VERDICTS.map(verdict => {
        const markers = setCheck[verdict].map(({ marker }) => marker);
        const countColor = verdict === 'new' ? 'accentText' : 'text';
        return (
          <Box key={verdict} flex={1}>
            <ColorStrip
              colors={selectSpectrumMarkers(markers, MAX_STRIPE_COUNT)}
              height={32}
              marginBottom="xs"
              borderRadius="small"
              backgroundColor="surfaceRaised"
            />
            <Text variant="sheetTitle" color={markers.length > 0 ? countColor : 'textMuted'}>
              {markers.length}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t(`shopping.sets.verdicts.${verdict}`)}
            </Text>
          </Box>
        );
      })}
    </Box>
  );
}
