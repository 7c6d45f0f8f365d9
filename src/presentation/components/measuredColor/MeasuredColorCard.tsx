import Pipette from 'lucide-react-native/icons/pipette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { assessMeasurement } from '../../../domain/charts/measurement';
import type { Marker } from '../../../domain/entities/marker';
import type { MeasuredColor } from '../../../domain/entities/measuredColor';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { joinDetails } from '../markers/markerText';
import { ColorComparison } from './ColorComparison';

interface MeasuredColorCardProps {
  marker: Marker;
  measuredColor: MeasuredColor;
  /** Undefined for a marker that is not owned, which has no swatch photo. */
  onMeasure?: () => void;
}

export function MeasuredColorCard({
  marker,
  measuredColor,
  onMeasure,
}: MeasuredColorCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDeltaE } = useFormatters();
  const measuredColorStore = useRecordStore('measuredColors');
  const { showUndo } = useSnackbar();
  const { deltaE } = assessMeasurement(measuredColor.hex, marker.catalogHex);

  function resetColor(): void {
    showUndo(t('measuredColor.removed'), measuredColorStore.deleteRecord(marker.inkId));
  }

  return (
    <Card>
      <ColorComparison marker={marker} measuredHex={measuredColor.hex} />
      <Box padding="m" gap="m">
        <Box gap="xxs">
          <Text variant="labelStrong">{t('measuredColor.inUse')}</Text>
          <Text variant="caption">
            {joinDetails(
              t('measuredColor.difference', { deltaE: formatDeltaE(deltaE) }),
              formatDate(new Date(measuredColor.measuredAt)),
            )}
          </Text>
        </Box>
        <ButtonRow>
          <Button
            flex={1}
            variant="secondary"
            isCompact
            icon={RotateCcw}
            label={t('common.reset')}
            onPress={resetColor}
          />
          {onMeasure && (
            <Button
              flex={1}
              variant="secondary"
              isCompact
              icon={Pipette}
              label={t('measuredColor.measureAgain')}
              onPress={onMeasure}
            />
          )}
        </ButtonRow>
      </Box>
    </Card>
  );
}
