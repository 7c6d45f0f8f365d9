import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BoxReading } from '../../../domain/charts/readChartPage';
import { useFormatters } from '../../hooks/useFormatters';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { describeMarker, joinDetails } from '../markers/markerText';

interface ReadingRowProps {
  reading: BoxReading;
  isSelected: boolean;
  onChangeSelection: (markerId: string, isSelected: boolean) => void;
}

/** A checkbox that shows a marker's current colour beside the one read from its box. */
export const ReadingRow = memo(
  ({ reading, isSelected, onChangeSelection }: ReadingRowProps): ReactElement => {
    const { t } = useTranslation();
    const { formatDeltaE } = useFormatters();
    const { marker, hex, deltaE, status } = reading;
    const warning = status === 'largeChange' && t('measuredColor.largeChange.title');

    return (
      <Touchable
        role="checkbox"
        aria-label={describeMarker(t, marker, formatDeltaE(deltaE), warning)}
        aria-checked={isSelected}
        onPress={() => onChangeSelection(marker.id, !isSelected)}
        flexDirection="row"
        alignItems="center"
        gap="m"
        paddingVertical="s"
        paddingHorizontal="m"
      >
        <ColorStrip colors={[marker, { hex }]} width={88} height={44} />
        <Box flex={1}>
          <Text numberOfLines={2}>
            <Text variant="bodyStrong">{marker.code}</Text> {marker.name}
          </Text>
          <Text variant="caption">{joinDetails(marker.brandName, formatDeltaE(deltaE))}</Text>
          {warning && (
            <Text variant="captionStrong" color="error">
              {warning}
            </Text>
          )}
        </Box>
        <Icon
          icon={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </Touchable>
    );
  },
);
ReadingRow.displayName = 'ReadingRow';
