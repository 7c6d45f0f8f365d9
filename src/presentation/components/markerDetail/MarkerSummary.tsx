import Copy from 'lucide-react-native/icons/copy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Lab } from '../../../domain/color/lab';
import { hasColor, type Marker } from '../../../domain/entities/marker';
import { useCopyText } from '../../hooks/useCopyText';
import { MAX_CONTENT_WIDTH, MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { formatBrandAndSeries, getMarkerName, joinDetails } from '../markers/markerText';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

interface MarkerSummaryProps {
  marker: Marker;
}

function formatLab({ l, a, b }: Lab): string {
  return `L ${Math.round(l)} a ${Math.round(a)} b ${Math.round(b)}`;
}

/** The large swatch with the marker's code, name and colour values. */
export function MarkerSummary({ marker }: MarkerSummaryProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { hex, aliases } = marker;
  const origin = joinDetails(
    formatBrandAndSeries(marker),
    aliases.length > 0 && t('markers.oldCode', { code: aliases.join(', ') }),
    marker.isMeasured && t('markers.measured'),
  );
  return (
    <Swatch color={marker} hasOutline={false}>
      <Box
        width="100%"
        maxWidth={MAX_CONTENT_WIDTH}
        alignSelf="center"
        padding="l"
        paddingBottom="xs"
      >
        <SwatchText backgroundHex={hex} variant="label">
          {origin}
        </SwatchText>
        <SwatchText backgroundHex={hex} role="heading" variant="display">
          {marker.code}
        </SwatchText>
        <Box
          flexDirection="row"
          flexWrap="wrap"
          alignItems="center"
          justifyContent="space-between"
          columnGap="m"
          minHeight={MIN_TARGET_SIZE}
        >
          <SwatchText backgroundHex={hex} variant="stackTitle">
            {getMarkerName(t, marker)}
          </SwatchText>
          {hasColor(marker) && (
            <Touchable
              aria-label={t('markerDetail.copyHex', { hex })}
              accessibilityHint={formatLab(marker.lab)}
              onPress={() => copyText(hex)}
              flexDirection="row"
              alignItems="center"
              gap="xs"
              minHeight={MIN_TARGET_SIZE}
            >
              <Icon icon={Copy} size={13} backgroundHex={hex} />
              <SwatchText backgroundHex={hex} variant="captionStrong">
                {joinDetails(hex, formatLab(marker.lab))}
              </SwatchText>
            </Touchable>
          )}
        </Box>
      </Box>
    </Swatch>
  );
}
