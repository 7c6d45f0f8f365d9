import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { useInkLevel } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InkBadge } from './InkBadge';
import { describeMarker, getMarkerName } from './markerText';
import { SelectionRing } from './SelectionRing';
import { Swatch } from './Swatch';
import { SwatchText } from './SwatchText';
import { TileSwatch } from './TileSwatch';

interface MarkerTileProps {
  marker: Marker;
  onPress: (marker: Marker) => void;
  deltaE?: number;
  isDense?: boolean;
  isSelected?: boolean;
  /** Ticks owned markers. Set it in grids that mix owned and unowned ones. */
  hasOwnedBadge?: boolean;
}

export const MarkerTile = memo(
  ({
    marker,
    onPress,
    deltaE,
    isDense = false,
    isSelected,
    hasOwnedBadge,
  }: MarkerTileProps): ReactElement => {
    const { t } = useTranslation();
    const { formatDeltaE } = useFormatters();
    const inkLevel = useInkLevel(marker.inkId);
    const badgeLevel = inkLevel === 'full' && !hasOwnedBadge ? undefined : inkLevel;
    const status =
      badgeLevel && t(badgeLevel === 'full' ? 'markers.owned' : `markers.inkLevel.${badgeLevel}`);
    const measuredLabel = marker.isMeasured && t('markers.measured');
    const deltaELabel = deltaE !== undefined && formatDeltaE(deltaE);
    const overlays = (
      <>
        {isSelected && <SelectionRing borderRadius={isDense ? 'none' : 'swatch'} />}
        {badgeLevel && <InkBadge inkLevel={badgeLevel} isIconOnly={isDense} />}
      </>
    );

    return (
      <Touchable
        aria-label={describeMarker(t, marker, status, measuredLabel, deltaELabel)}
        aria-selected={isSelected}
        onPress={() => onPress(marker)}
      >
        {isDense ? (
          <Swatch
            color={marker}
            height={MIN_TARGET_SIZE}
            alignItems="center"
            justifyContent="center"
          >
            <SwatchText backgroundHex={marker.hex} variant="microStrong" letterSpacing={-0.3}>
              {marker.code}
            </SwatchText>
            {overlays}
          </Swatch>
        ) : (
          <>
            <TileSwatch marker={marker}>{overlays}</TileSwatch>
            <Text variant="captionStrong" numberOfLines={1}>
              {getMarkerName(t, marker) || marker.code}
            </Text>
            <Text variant="micro" numberOfLines={1}>
              {marker.brandName}
            </Text>
            {measuredLabel && (
              <Text variant="micro" color="accentText">
                {measuredLabel}
              </Text>
            )}
            {deltaELabel && (
              <Text variant="microStrong" color="accentText">
                {deltaELabel}
              </Text>
            )}
          </>
        )}
      </Touchable>
    );
  },
);
MarkerTile.displayName = 'MarkerTile';
