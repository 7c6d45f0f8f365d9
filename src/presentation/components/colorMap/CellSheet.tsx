import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortMarkers } from '../../../domain/catalog/sortMarkers';
import {
  type CellPosition,
  listCellMarkers,
  listUnownedCellMarkers,
} from '../../../domain/colorMap/colorMap';
import { groupBy } from '../../../domain/common/groupBy';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { GroupedList } from '../common/GroupedList';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { MarkerRow } from '../markers/MarkerRow';
import { WishlistButton } from '../shopping/WishlistButton';
import { formatCellName } from './cellText';

interface CellSheetProps {
  position: CellPosition;
  onClose: () => void;
}

/** The user's markers in one cell, then those that they could add, by brand. */
export function CellSheet({ position, onClose }: CellSheetProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const catalog = useCatalog();
  const collection = useCollection();
  const isGap = listCellMarkers(collection.usableMarkers, position).length === 0;
  const sections = useMemo(() => {
    const ownedMarkers = sortMarkers(listCellMarkers(collection.inks, position), 'hue');
    const unownedMarkers = listUnownedCellMarkers(catalog, collection, position);
    const brandSections = Array.from(
      groupBy(unownedMarkers, marker => marker.brandName),
      ([brand, items]) => ({ title: t('colorMap.toBuy', { brand }), items }),
    );
    return [{ title: t('markers.scopes.owned'), items: ownedMarkers }, ...brandSections];
  }, [t, catalog, collection, position]);

  return (
    <Sheet title={formatCellName(t, position)} onClose={onClose} isFullHeight>
      <GroupedList
        header={isGap ? <Text variant="bodyMuted">{t('colorMap.gapHint')}</Text> : undefined}
        sections={sections}
        renderRow={marker => (
          <MarkerRow
            marker={marker}
            trailing={<WishlistButton marker={marker} />}
            onPress={openMarker}
          />
        )}
      />
    </Sheet>
  );
}
