import Circle from 'lucide-react-native/icons/circle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { useOwnershipToggle } from '../../hooks/useOwnershipToggle';
import { useRecord } from '../../hooks/useRecords';
import { useServices } from '../../store/contexts';
import { Box } from '../common/Box';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { InkBadge } from '../markers/InkBadge';
import { describeMarker } from '../markers/markerText';
import { SelectionRing } from '../markers/SelectionRing';
import { TileSwatch } from '../markers/TileSwatch';

interface MarkerCheckboxProps {
  marker: Marker;
}

export const MarkerCheckbox = memo(({ marker }: MarkerCheckboxProps): ReactElement => {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOwned = useRecord('ownedMarkers', marker.id) !== undefined;
  const setIsOwned = useOwnershipToggle(marker);

  function toggleOwnership(): void {
    haptics.triggerSelection();
    setIsOwned(!isOwned);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={describeMarker(t, marker)}
      aria-checked={isOwned}
      onPress={toggleOwnership}
    >
      <TileSwatch marker={marker}>
        {isOwned ? (
          <>
            <SelectionRing borderRadius="swatch" />
            <InkBadge inkLevel="full" isIconOnly={false} />
          </>
        ) : (
          <Box position="absolute" top={4} right={4} opacity={0.55}>
            <Icon icon={Circle} size={17} backgroundHex={marker.hex} />
          </Box>
        )}
      </TileSwatch>
      {marker.name ? (
        <Text variant="captionStrong" numberOfLines={1}>
          {marker.name}
        </Text>
      ) : null}
      {marker.aliases.length > 0 && (
        <Text variant="micro" numberOfLines={1}>
          {t('markers.oldCode', { code: marker.aliases.join(', ') })}
        </Text>
      )}
    </Touchable>
  );
});
MarkerCheckbox.displayName = 'MarkerCheckbox';
