import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { INK_LEVELS } from '../../../domain/entities/ownedMarker';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useOwnershipToggle } from '../../hooks/useOwnershipToggle';
import { useRecord } from '../../hooks/useRecords';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { StoredPhoto } from '../photos/StoredPhoto';
import { RefillNoteSheet } from './RefillNoteSheet';
import { SwatchPhotoButton } from './SwatchPhotoButton';

interface OwnershipCardProps {
  marker: Marker;
}

export function OwnershipCard({ marker }: OwnershipCardProps): ReactElement {
  const { t } = useTranslation();
  const ownedMarker = useRecord('ownedMarkers', marker.id);
  const setIsOwned = useOwnershipToggle(marker);
  const { updateMarker } = useCollectionActions();
  const [isNoteSheetOpen, setIsNoteSheetOpen] = useState(false);

  return (
    <Card>
      <SwitchRow
        title={t('markerDetail.inCollection')}
        isOn={ownedMarker !== undefined}
        onChange={setIsOwned}
      />
      {ownedMarker && (
        <Box paddingHorizontal="m" paddingBottom="m" gap="m">
          <SegmentedControl
            label={t('markers.ink')}
            values={INK_LEVELS}
            selectedValue={ownedMarker.inkLevel}
            getLabel={inkLevel => t(`markers.inkLevel.${inkLevel}`)}
            onSelect={inkLevel => updateMarker(marker.id, { inkLevel })}
          />
          {ownedMarker.refillNote ? (
            <Text variant="bodyMuted">{ownedMarker.refillNote}</Text>
          ) : null}
          {ownedMarker.swatchPhotoName ? (
            <StoredPhoto
              photoName={ownedMarker.swatchPhotoName}
              label={t('markerDetail.swatchPhotoOf', { code: marker.code })}
              height={160}
            />
          ) : null}
          <ButtonRow>
            <Button
              flex={1}
              variant="secondary"
              isCompact
              icon={Pencil}
              label={t('markerDetail.refillNote')}
              onPress={() => setIsNoteSheetOpen(true)}
            />
            <SwatchPhotoButton ownedMarker={ownedMarker} />
          </ButtonRow>
          {isNoteSheetOpen && (
            <RefillNoteSheet ownedMarker={ownedMarker} onClose={() => setIsNoteSheetOpen(false)} />
          )}
        </Box>
      )}
    </Card>
  );
}
