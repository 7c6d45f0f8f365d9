import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { Touchable } from '../common/Touchable';
import { describeMarker, joinDetails } from '../markers/markerText';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

/** A marker, or a colour sampled from a photo. */
export type ComparedColor = Marker | { hex: string };

interface ComparedSwatchProps {
  color: ComparedColor;
  caption: string;
  onOpenMarker: (marker: Marker) => void;
}

/** One half of a VerdictCard. */
export function ComparedSwatch({
  color,
  caption,
  onOpenMarker,
}: ComparedSwatchProps): ReactElement {
  const { t } = useTranslation();
  const marker = 'id' in color ? color : undefined;
  const fullCaption = joinDetails(caption, marker?.isMeasured && t('markers.measured'));
  const swatch = (
    <Swatch
      color={color}
      hasOutline={false}
      flexGrow={1}
      justifyContent="space-between"
      padding="m"
      gap="s"
    >
      <SwatchText backgroundHex={color.hex} variant="captionStrong" numberOfLines={2}>
        {fullCaption}
      </SwatchText>
      <Box>
        <SwatchText backgroundHex={color.hex} variant={marker ? 'title' : 'sheetTitle'}>
          {marker?.code ?? color.hex}
        </SwatchText>
        {marker?.name ? (
          <SwatchText backgroundHex={color.hex} variant="labelStrong">
            {marker.name}
          </SwatchText>
        ) : null}
        {marker && (
          <SwatchText backgroundHex={color.hex} variant="caption">
            {marker.brandName}
          </SwatchText>
        )}
      </Box>
    </Swatch>
  );

  if (!marker) {
    return (
      <Box accessible flex={1}>
        {swatch}
      </Box>
    );
  }
  return (
    <Touchable
      aria-label={describeMarker(t, marker, fullCaption)}
      onPress={() => onOpenMarker(marker)}
      flex={1}
    >
      {swatch}
    </Touchable>
  );
}
