import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIGHTNESS_BANDS } from '../../../domain/colorMap/colorBands';
import type { CellPosition, ColorMapRow } from '../../../domain/colorMap/colorMap';
import { MIN_TARGET_SIZE } from '../../theme/theme';
import { Box } from '../common/Box';
import { AxisLabel } from './AxisLabel';
import { CellButton } from './CellButton';

interface ColorMapGridProps {
  rows: readonly ColorMapRow[];
  onSelectCell: (position: CellPosition) => void;
}

const HUE_LABEL_WIDTH = 56;

/** Hues as rows and lightness as columns. The rows grow to fill a tall screen. */
export function ColorMapGrid({ rows, onSelectCell }: ColorMapGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Box flexGrow={1} gap="xs">
      <Box flexDirection="row" gap="xs">
        <Box width={HUE_LABEL_WIDTH} />
        {LIGHTNESS_BANDS.map(lightnessBand => (
          <AxisLabel key={lightnessBand} flex={1} textAlign="center">
            {t(`colorMap.lightness.${lightnessBand}`)}
          </AxisLabel>
        ))}
      </Box>
      {rows.map(({ hueBand, cells }) => (
        <Box key={hueBand} flexGrow={1} flexDirection="row" minHeight={MIN_TARGET_SIZE} gap="xs">
          <AxisLabel width={HUE_LABEL_WIDTH} alignSelf="center">
            {t(`colorMap.hues.${hueBand}`)}
          </AxisLabel>
          {cells.map(cell => (
            <CellButton key={cell.lightnessBand} cell={cell} onPress={onSelectCell} />
          ))}
        </Box>
      ))}
    </Box>
  );
}
