import { type ReactElement, useMemo } from 'react';
import { getColorMap, sortCellMarkers } from '../../../domain/colorMap/colorMap';
import { useCollection } from '../../hooks/useCollection';
import { Box } from '../common/Box';
import { Swatch } from '../markers/Swatch';
import { GapOutline } from './GapOutline';

const CELL_HEIGHT = 26;

/** A thumbnail of the colour map, with hues as columns and one colour per cell. */
export function ColorMapPreview(): ReactElement {
  const { usableMarkers } = useCollection();
  const columns = useMemo(
    () => getColorMap(usableMarkers).map(({ cells }) => cells.map(sortCellMarkers)),
    [usableMarkers],
  );
  return (
    <Box aria-hidden pointerEvents="none" flexDirection="row" gap="xxs">
      {columns.map((cells, columnIndex) => (
        <Box key={columnIndex} flex={1} gap="xxs">
          {cells.map(([marker], rowIndex) => (
            <Box key={rowIndex} height={CELL_HEIGHT}>
              {marker ? (
                <Swatch color={marker} flex={1} borderRadius="small" />
              ) : (
                <GapOutline borderRadius="small" />
              )}
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}
