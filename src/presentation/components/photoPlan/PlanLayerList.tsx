import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_PLAN_MARKER_COUNT,
  MIN_PLAN_MARKER_COUNT,
  type PlanLayer,
} from '../../../domain/photoPlan/photoPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Box } from '../common/Box';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { ColorStrip } from '../markers/ColorStrip';
import { formatBrandAndSeries } from '../markers/markerText';

interface PlanLayerListProps {
  layers: readonly PlanLayer[];
  highlightedLayer?: PlanLayer;
  onHighlight: (markerId: string | undefined) => void;
  markerCount: number;
  onChangeMarkerCount: (markerCount: number) => void;
}

export function PlanLayerList({
  layers,
  highlightedLayer,
  onHighlight,
  markerCount,
  onChangeMarkerCount,
}: PlanLayerListProps): ReactElement {
  const { t } = useTranslation();
  const limitLabel = t('photoPlan.markerLimit', { limit: markerCount });
  useAnnouncement(limitLabel);
  return (
    <RowGroup>
      <Box flexDirection="row" alignItems="center" paddingLeft="m" paddingVertical="xs">
        <Box flex={1}>
          <Text variant="bodyStrong">{limitLabel}</Text>
          <Text variant="caption">{t('photoPlan.hint')}</Text>
        </Box>
        <IconButton
          icon={Minus}
          label={t('photoPlan.fewer')}
          isDisabled={markerCount <= MIN_PLAN_MARKER_COUNT}
          onPress={() => onChangeMarkerCount(markerCount - 1)}
        />
        <IconButton
          icon={Plus}
          label={t('photoPlan.more')}
          isDisabled={markerCount >= MAX_PLAN_MARKER_COUNT}
          onPress={() => onChangeMarkerCount(markerCount + 1)}
        />
      </Box>
      {layers.map(({ marker, share }) => (
        <ListRow
          key={marker.id}
          leading={<ColorStrip colors={[marker]} width={36} height={36} />}
          title={`${marker.code} ${marker.name}`}
          subtitle={formatBrandAndSeries(marker)}
          value={t('photoPlan.share', { percent: Math.max(1, Math.round(share * 100)) })}
          trailing={null}
          isSelected={marker === highlightedLayer?.marker}
          onPress={() => onHighlight(marker === highlightedLayer?.marker ? undefined : marker.id)}
        />
      ))}
    </RowGroup>
  );
}
