import { useTranslation } from 'react-i18next';
import type { Marker } from '../../../domain/entities/marker';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useServices } from '../../store/contexts';

interface MeasuredMarker {
  marker: Marker;
  hex: string;
}

/** Returns a function that stores measured colours as one change, and offers to undo it. */
export function useSaveMeasurements(): (measurements: readonly MeasuredMarker[]) => void {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const measuredColorStore = useRecordStore('measuredColors');
  const { showUndo } = useSnackbar();

  return measurements => {
    const measuredAt = clock.getCurrentDate().toISOString();
    const saved = measurements.map(({ marker, hex }) => ({ inkId: marker.inkId, hex, measuredAt }));
    haptics.triggerImpact();
    showUndo(
      t('measuredColor.saved', { count: saved.length }),
      measuredColorStore.applyChanges({ saved }),
    );
  };
}
