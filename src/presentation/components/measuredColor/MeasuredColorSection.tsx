import Pipette from 'lucide-react-native/icons/pipette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasColor, type Marker } from '../../../domain/entities/marker';
import { useRecord } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { MeasuredColorCard } from './MeasuredColorCard';

interface MeasuredColorSectionProps {
  marker: Marker;
}

/** Shows the measurement of a marker's ink, or offers to measure an owned marker. */
export function MeasuredColorSection({ marker }: MeasuredColorSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownedMarker = useRecord('ownedMarkers', marker.id);
  const measuredColor = useRecord('measuredColors', marker.inkId);

  function openMeasureScreen(): void {
    navigation.navigate('MeasureColor', { markerId: marker.id });
  }

  if (!hasColor(marker)) {
    return null;
  }
  if (measuredColor) {
    return (
      <MeasuredColorCard
        marker={marker}
        measuredColor={measuredColor}
        onMeasure={ownedMarker && openMeasureScreen}
      />
    );
  }
  if (!ownedMarker) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon={Pipette}
        title={t('measuredColor.offer.title')}
        subtitle={t(
          `measuredColor.offer.${ownedMarker.swatchPhotoName ? 'withPhoto' : 'withoutPhoto'}`,
        )}
        onPress={openMeasureScreen}
      />
    </Card>
  );
}
