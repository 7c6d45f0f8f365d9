import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { Box } from '../common/Box';
import { Touchable } from '../common/Touchable';
import { describeMarker } from './markerText';
import { SelectionRing } from './SelectionRing';
import { Swatch } from './Swatch';
import { SwatchText } from './SwatchText';

interface SwatchButtonGridProps {
  markers: readonly Marker[];
  selectedId?: string;
  onPress: (marker: Marker) => void;
}

const MIN_COLUMN_COUNT = 4;
const MIN_COLUMN_WIDTH = 80;

/** Small swatches with their codes, wrapping onto as many rows as they need. */
export function SwatchButtonGrid({
  markers,
  selectedId,
  onPress,
}: SwatchButtonGridProps): ReactElement {
  const { t } = useTranslation();
  const [size, handleLayout] = useLayoutSize();
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor((size?.width ?? 0) / MIN_COLUMN_WIDTH));
  // Rounding down keeps floating-point error from wrapping the last column.
  const columnPercentage = Math.floor(1000 / columnCount) / 10;
  return (
    <Box onLayout={handleLayout} flexDirection="row" flexWrap="wrap" padding="s">
      {markers.map(marker => (
        <Touchable
          key={marker.id}
          aria-label={describeMarker(t, marker)}
          aria-selected={marker.id === selectedId}
          onPress={() => onPress(marker)}
          width={`${columnPercentage}%`}
          padding="xs"
        >
          <Swatch
            color={marker}
            height={48}
            alignItems="center"
            justifyContent="center"
            borderRadius="swatch"
          >
            <SwatchText backgroundHex={marker.hex} variant="labelStrong">
              {marker.code}
            </SwatchText>
            {marker.id === selectedId && <SelectionRing borderRadius="swatch" />}
          </Swatch>
        </Touchable>
      ))}
    </Box>
  );
}
