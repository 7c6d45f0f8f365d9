import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { parseHexInput } from '../../../domain/collection/customMarkers';
import {
  canAddAsCustomMarker,
  getCustomMarkerInput,
  isCompleteCustomRow,
} from '../../../domain/collection/customRows';
import type { RejectedRow } from '../../../domain/collection/importRow';
import { CUSTOM_MARKER_LENGTH_LIMITS } from '../../../domain/entities/customMarker';
import { MAX_REFILL_NOTE_LENGTH } from '../../../domain/entities/limits';
import { useCatalog } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';
import { joinDetails } from '../markers/markerText';

interface RejectedRowCardProps {
  row: RejectedRow;
  /** Called for a row that has every field of a custom marker. Any other opens the editor. */
  onAddAsCustom: () => void;
}

/** A cell can be megabytes long. */
const MAX_QUOTED_LENGTH = 80;

export function RejectedRowCard({ row, onAddAsCustom }: RejectedRowCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { lineNumber, brand, series, code, name, cause, value } = row;
  const hex = parseHexInput(row.hex);

  function addAsCustomMarker(): void {
    if (isCompleteCustomRow(catalog, row)) {
      onAddAsCustom();
    } else {
      navigation.navigate('CustomMarkerEditor', {
        initialValues: getCustomMarkerInput(catalog, row),
      });
    }
  }

  return (
    <Card padding="m" gap="m" marginBottom="s">
      <Box accessible flexDirection="row" gap="m">
        <Icon icon={CircleAlert} size={18} color="error" />
        <Box flex={1} gap="xxs">
          <Text variant="caption">{t('importExport.preview.line', { lineNumber })}</Text>
          <Text variant="bodyStrong" numberOfLines={2}>
            {joinDetails(brand, series, code, name).slice(0, MAX_QUOTED_LENGTH)}
          </Text>
          <Text variant="label" color="textMuted">
            {t(`importExport.rejections.${cause}`, {
              value: value?.slice(0, MAX_QUOTED_LENGTH),
              noteLimit: MAX_REFILL_NOTE_LENGTH,
              brandLimit: CUSTOM_MARKER_LENGTH_LIMITS.brandName,
              codeLimit: CUSTOM_MARKER_LENGTH_LIMITS.code,
              nameLimit: CUSTOM_MARKER_LENGTH_LIMITS.name,
            })}
          </Text>
        </Box>
        {hex ? <ColorStrip colors={[{ hex }]} width={44} height={44} /> : null}
      </Box>
      {canAddAsCustomMarker(row) && (
        <Button
          variant="secondary"
          isCompact
          icon={Plus}
          label={t('importExport.preview.addAsCustom')}
          onPress={addAsCustomMarker}
        />
      )}
    </Card>
  );
}
