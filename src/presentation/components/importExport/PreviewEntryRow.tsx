import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PreviewEntry } from '../../../domain/collection/importPreview';
import { isCustomMarker } from '../../../domain/entities/marker';
import { Box } from '../common/Box';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';
import { describeMarker, formatBrandAndSeries, joinDetails } from '../markers/markerText';

/** A marker with the imported ink level and note. MarkerRow would show the stored ones. */
export function PreviewEntryRow({ entry, marker, status }: PreviewEntry): ReactElement {
  const { t } = useTranslation();
  const { inkLevel, refillNote } = entry;
  const customLabel = isCustomMarker(marker) && t('importExport.preview.customMarker');
  const inkLabel = inkLevel && t(`markers.inkLevel.${inkLevel}`);
  const values = joinDetails((status === 'updated' || inkLevel !== 'full') && inkLabel, refillNote);
  const details = status === 'updated' ? t('importExport.preview.changesTo', { values }) : values;
  return (
    <Box
      accessible
      aria-label={describeMarker(t, marker, marker.seriesName, customLabel, details)}
      flexDirection="row"
      alignItems="center"
      gap="m"
      paddingHorizontal="m"
      paddingVertical="s"
    >
      <ColorStrip colors={[marker]} width={44} height={44} />
      <Box flex={1}>
        <Text numberOfLines={2}>
          <Text variant="bodyStrong">{marker.code}</Text> {marker.name}
        </Text>
        <Text variant="caption">{joinDetails(formatBrandAndSeries(marker), customLabel)}</Text>
        {details ? (
          <Text variant="captionStrong" color={status === 'unchanged' ? 'textMuted' : 'accentText'}>
            {details}
          </Text>
        ) : null}
      </Box>
    </Box>
  );
}
