import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getInksByBrandId } from '../../../domain/catalog/brandInks';
import type { Marker } from '../../../domain/entities/marker';
import { findShade, type ShadeDirection } from '../../../domain/matching/shades';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { describeMarker } from '../markers/markerText';
import { Swatch } from '../markers/Swatch';
import { SwatchText } from '../markers/SwatchText';

interface ShadeColumnProps {
  marker: Marker;
  direction: ShadeDirection;
  onOpenMarker: (marker: Marker) => void;
}

export const SHADE_SWATCH_LAYOUT = {
  height: 64,
  marginBottom: 's',
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const OUTER_CORNERS = {
  lighter: { borderTopLeftRadius: 'swatch', borderBottomLeftRadius: 'swatch' },
  darker: { borderTopRightRadius: 'swatch', borderBottomRightRadius: 'swatch' },
} as const;

/** The nearest owned shade in `direction`, or else the brand's, labelled as not owned. */
export function ShadeColumn({ marker, direction, onOpenMarker }: ShadeColumnProps): ReactElement {
  const { t } = useTranslation();
  const collection = useCollection();
  const brandInks = getInksByBrandId(useCatalog()).get(marker.brandId) ?? [];
  const shade =
    findShade(marker, collection.inks, direction) ?? findShade(marker, brandInks, direction);
  const directionLabel = t(`markerDetail.shades.${direction}`);

  if (!shade) {
    return (
      <Box accessible flex={1}>
        <Box backgroundColor="surfaceRaised" {...SHADE_SWATCH_LAYOUT} {...OUTER_CORNERS[direction]}>
          <Text variant="caption">{t('markerDetail.shades.none')}</Text>
        </Box>
        <Text variant="captionStrong" textAlign="center">
          {directionLabel}
        </Text>
      </Box>
    );
  }

  const inkLevel = collection.ownedInksById.get(shade.inkId)?.inkLevel;
  const status =
    inkLevel !== 'full' && t(inkLevel ? `markers.inkLevel.${inkLevel}` : 'markers.notOwned');
  return (
    <Touchable
      aria-label={`${directionLabel}: ${describeMarker(t, shade, status)}`}
      onPress={() => onOpenMarker(shade)}
      flex={1}
    >
      <Swatch
        color={shade}
        hasOutline={false}
        {...SHADE_SWATCH_LAYOUT}
        {...OUTER_CORNERS[direction]}
      >
        <SwatchText backgroundHex={shade.hex} variant="code">
          {shade.code}
        </SwatchText>
        {shade.brandId !== marker.brandId && (
          <SwatchText backgroundHex={shade.hex} variant="micro">
            {shade.brandName}
          </SwatchText>
        )}
      </Swatch>
      <Text variant="captionStrong" textAlign="center">
        {directionLabel}
      </Text>
      {status && (
        <Text variant="caption" textAlign="center">
          {status}
        </Text>
      )}
    </Touchable>
  );
}
