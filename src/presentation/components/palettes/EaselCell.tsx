import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EdgeInsets } from 'react-native-safe-area-context';
import type { Marker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { describeMarker, getMarkerName, joinDetails } from '../markers/markerText';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

interface EaselCellProps {
  marker: Marker;
  codeFontSize: number;
  /** The margins that are coloured but hold no text, such as those outside the safe area. */
  insets: EdgeInsets;
}

const MIN_CAPTION_FONT_SIZE = 13;

export function EaselCell({ marker, codeFontSize, insets }: EaselCellProps): ReactElement {
  const { t } = useTranslation();
  const captionFontSize = Math.max(MIN_CAPTION_FONT_SIZE, 0.3 * codeFontSize);
  const margins = {
    marginTop: insets.top,
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };
  return (
    <Swatch
      accessible
      aria-label={describeMarker(t, marker)}
      color={marker}
      hasOutline={false}
      flex={1}
    >
      <Box flex={1} justifyContent="center" paddingLeft="l" paddingRight="s" style={margins}>
        <SwatchText
          backgroundHex={marker.hex}
          variant="display"
          fontSize={codeFontSize}
          lineHeight={1.15 * codeFontSize}
        >
          {marker.code}
        </SwatchText>
        <SwatchText
          backgroundHex={marker.hex}
          variant="label"
          fontSize={captionFontSize}
          lineHeight={1.3 * captionFontSize}
          numberOfLines={2}
        >
          {joinDetails(marker.brandName, getMarkerName(t, marker))}
        </SwatchText>
      </Box>
    </Swatch>
  );
}
