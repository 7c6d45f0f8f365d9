import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { Marker } from '../../../domain/entities/marker';
import type { InkLevel } from '../../../domain/entities/ownedMarker';
import { getMatchQuality } from '../../../domain/matching/matchQuality';
import { useInkLevel } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from './ColorStrip';
import { describeMarker, formatBrandAndSeries, getMarkerName, joinDetails } from './markerText';
import { QualityLabel } from './QualityLabel';

export interface MarkerRowProps {
  marker: Marker;
  onPress: (marker: Marker) => void;
  /** A colour to compare with. It is drawn touching the marker's colour. */
  referenceHex?: string;
  deltaE?: number;
  /** Labels owned markers. Set it in lists that mix owned and unowned ones. */
  hasOwnedLabel?: boolean;
  /** The level of this very marker, in place of the best level of its ink. */
  inkLevel?: InkLevel;
  /** An additional line under the brand. */
  note?: string;
  /** A control at the end of the row, outside the row's own touch target. */
  trailing?: ReactNode;
}

/** In a narrower window, the quality goes below the name. In points at the default text size. */
const MIN_SINGLE_LINE_WIDTH = 320;

export const MarkerRow = memo(
  ({
    marker,
    onPress,
    referenceHex,
    deltaE,
    hasOwnedLabel,
    inkLevel: markerInkLevel,
    note,
    trailing,
  }: MarkerRowProps): ReactElement => {
    const { t } = useTranslation();
    const { formatDeltaE } = useFormatters();
    const { width, fontScale } = useWindowDimensions();
    const bestInkLevel = useInkLevel(marker.inkId);
    const inkLevel = markerInkLevel ?? bestInkLevel;
    const status = joinDetails(
      hasOwnedLabel && inkLevel && t('markers.owned'),
      inkLevel && inkLevel !== 'full' && t(`markers.inkLevel.${inkLevel}`),
      marker.isMeasured && t('markers.measured'),
    );
    const quality =
      deltaE !== undefined &&
      `${t(`markers.quality.${getMatchQuality(deltaE)}`)}, ${formatDeltaE(deltaE)}`;
    const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH + (trailing ? MIN_TARGET_SIZE : 0);
    const qualityLabel = deltaE !== undefined && (
      <QualityLabel deltaE={deltaE} isInline={isNarrow} />
    );

    return (
      <Box flexDirection="row" alignItems="center">
        <Touchable
          aria-label={describeMarker(t, marker, status, quality, note)}
          onPress={() => onPress(marker)}
          flex={1}
          flexDirection="row"
          alignItems="center"
          gap="m"
          minHeight={62}
          paddingHorizontal="m"
          paddingVertical="s"
        >
          <ColorStrip
            colors={referenceHex ? [{ hex: referenceHex }, marker] : [marker]}
            width={referenceHex ? 60 : 44}
            height={44}
          />
          <Box flex={1}>
            <Text numberOfLines={2}>
              <Text variant="bodyStrong">{marker.code}</Text> {getMarkerName(t, marker)}
            </Text>
            <Text variant="caption" numberOfLines={2}>
              {formatBrandAndSeries(marker)}
            </Text>
            {status ? (
              <Text variant="captionStrong" color="accentText">
                {status}
              </Text>
            ) : null}
            {note ? (
              <Text variant="caption" color="text">
                {note}
              </Text>
            ) : null}
            {isNarrow && qualityLabel}
          </Box>
          {!isNarrow && qualityLabel}
        </Touchable>
        {trailing}
      </Box>
    );
  },
);
MarkerRow.displayName = 'MarkerRow';
