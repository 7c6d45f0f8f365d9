import type { TFunction } from 'i18next';
import type { CellPosition } from '../../../domain/colorMap/colorMap';
import { joinDetails } from '../markers/markerText';

/** "Teal · Pale". */
export function formatCellName(t: TFunction, { hueBand, lightnessBand }: CellPosition): string {
  return joinDetails(t(`colorMap.hues.${hueBand}`), t(`colorMap.lightness.${lightnessBand}`));
}
