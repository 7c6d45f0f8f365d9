import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import { toggleItem } from '../../../domain/common/toggleItem';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { MarkerListToolbar } from './MarkerListToolbar';
import { MarkerPicker } from './MarkerPicker';
import { SwatchButtonGrid } from './SwatchButtonGrid';

interface MarkerListFieldProps {
  label: string;
  /** Ordered, without duplicates. */
  markerIds: readonly string[];
  onChange: (markerIds: string[]) => void;
  /** Further compact Buttons, each with a `flex`, beside "Add markers". */
  children?: ReactNode;
}

/** A form field for an ordered list of markers. Selecting a swatch shows its move and remove buttons. */
export function MarkerListField({
  label,
  markerIds,
  onChange,
  children,
}: MarkerListFieldProps): ReactElement {
  const { t } = useTranslation();
  const collection = useCollection();
  const markers = resolveMarkers(useCatalog(), markerIds);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedMarker = markers.find(({ id }) => id === selectedId);

  return (
    <Box gap="xs">
      <Text variant="labelStrong">{label}</Text>
      {markers.length > 0 && (
        <>
          <RowGroup>
            <SwatchButtonGrid
              markers={markers}
              selectedId={selectedId}
              onPress={({ id }) => setSelectedId(id === selectedId ? undefined : id)}
            />
            {selectedMarker && (
              <MarkerListToolbar
                marker={selectedMarker}
                markerIds={markerIds}
                onChange={onChange}
              />
            )}
          </RowGroup>
          <Box flexDirection="row" gap="m" marginBottom="xs">
            <Text variant="caption" flex={1}>
              {t('recipes.markerList.hint')}
            </Text>
            <Text variant="caption">{t('markers.markerCount', { count: markers.length })}</Text>
          </Box>
        </>
      )}
      <ButtonRow>
        <Button
          flex={1}
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('markers.addMarkers')}
          onPress={() => setIsPickerOpen(true)}
        />
        {children}
      </ButtonRow>
      {isPickerOpen && (
        <MarkerPicker
          title={label}
          markers={collection.inks}
          hasCatalogOption
          isMultiSelect
          selectedIds={markerIds}
          onSelect={({ id }) => onChange(toggleItem(markerIds, id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Box>
  );
}
