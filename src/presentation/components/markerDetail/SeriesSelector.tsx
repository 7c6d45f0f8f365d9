import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { useCatalog } from '../../hooks/useCollection';
import { useRecords } from '../../hooks/useRecords';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { joinDetails } from '../markers/markerText';

interface SeriesSelectorProps {
  marker: Marker;
  onSelect: (markerId: string) => void;
}

/** Lists the series that sell the marker's ink, when there are several. */
export function SeriesSelector({ marker, onSelect }: SeriesSelectorProps): ReactElement | null {
  const { t } = useTranslation();
  const ownedMarkers = useRecords('ownedMarkers');
  const inkMarkers = useCatalog().markersByInkId.get(marker.inkId) ?? [];
  if (inkMarkers.length < 2) {
    return null;
  }
  return (
    <ChipGroup role="radiogroup" aria-label={t('markers.series')}>
      {inkMarkers.map(({ id, seriesName }) => (
        <Chip
          key={id}
          kind="radio"
          label={joinDetails(seriesName, ownedMarkers.has(id) && t('markers.owned'))}
          isSelected={id === marker.id}
          onPress={() => onSelect(id)}
        />
      ))}
    </ChipGroup>
  );
}
