import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { selectSpectrumMarkers } from '../../../domain/catalog/previewColors';
import type { CellPosition, ColorMapCell } from '../../../domain/colorMap/colorMap';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { ColorStrip } from '../markers/ColorStrip';
import { formatCellName } from './cellText';
import { GapOutline } from './GapOutline';

interface CellButtonProps {
  cell: ColorMapCell;
  onPress: (position: CellPosition) => void;
}

const MAX_STRIPE_COUNT = 12;

export const CellButton = memo(({ cell, onPress }: CellButtonProps): ReactElement => {
  const { t } = useTranslation();
  const count = cell.markers.length;
  const content = count > 0 ? t('markers.markerCount', { count }) : t('colorMap.gap');
  return (
    <Touchable
      aria-label={`${formatCellName(t, cell)}, ${content}`}
      onPress={() => onPress(cell)}
      flex={1}
    >
      {count > 0 ? (
        <ColorStrip colors={selectSpectrumMarkers(cell.markers, MAX_STRIPE_COUNT)} flex={1} />
      ) : (
        <GapOutline borderRadius="swatch">
          <Icon icon={Plus} size={16} color="textMuted" />
        </GapOutline>
      )}
    </Touchable>
  );
});
CellButton.displayName = 'CellButton';
