import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { formatBrandAndSeries, getMarkerName } from './markerText';

interface MarkerListToolbarProps {
  marker: Marker;
  markerIds: readonly string[];
  onChange: (markerIds: string[]) => void;
}

/** Moves `marker` within `markerIds`, or removes it. */
export function MarkerListToolbar({
  marker,
  markerIds,
  onChange,
}: MarkerListToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { id, code } = marker;
  const index = markerIds.indexOf(id);
  const otherIds = markerIds.filter(markerId => markerId !== id);

  function moveMarker(targetIndex: number): void {
    onChange([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
  }

  return (
    <Box flexDirection="row" alignItems="center" padding="xs" paddingLeft="m">
      <Box flex={1}>
        <Text numberOfLines={1}>
          <Text variant="bodyStrong">{code}</Text> {getMarkerName(t, marker)}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {formatBrandAndSeries(marker)}
        </Text>
      </Box>
      <IconButton
        icon={ArrowLeft}
        label={t('recipes.markerList.moveEarlier', { code })}
        isDisabled={index === 0}
        onPress={() => moveMarker(index - 1)}
      />
      <IconButton
        icon={ArrowRight}
        label={t('recipes.markerList.moveLater', { code })}
        isDisabled={index === markerIds.length - 1}
        onPress={() => moveMarker(index + 1)}
      />
      <IconButton
        icon={Trash}
        color="error"
        label={t('recipes.markerList.remove', { code })}
        onPress={() => onChange(otherIds)}
      />
    </Box>
  );
}
