import { useTranslation } from 'react-i18next';
import { calculateDeltaE } from '../../../domain/color/deltaE';
import { areColorsDistinguishable, type VisionMode } from '../../../domain/color/vision';
import { hasColor } from '../../../domain/entities/marker';
import type { Palette } from '../../../domain/entities/palette';
import { getMatchQuality } from '../../../domain/matching/matchQuality';
import { listMarkers } from '../../../domain/palettes/paletteColors';
import { useCatalog } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../markers/markerText';

/** Returns the remarks on one band: a poor match in normal vision, and otherwise what the simulation shows. */
export function useColorNote(
  { colors }: Palette,
  colorIndex: number,
  visionMode: VisionMode,
): string {
  const { t } = useTranslation();
  const { formatDeltaE, formatNumber } = useFormatters();
  const markers = listMarkers(useCatalog(), colors);
  const marker = markers[colorIndex];
  if (!hasColor(marker)) {
    return '';
  }
  if (visionMode === 'normal') {
    const deltaE = calculateDeltaE(colors[colorIndex].targetLab ?? marker.lab, marker.lab);
    return getMatchQuality(deltaE) === 'noGoodMatch'
      ? joinDetails(t('markers.quality.noGoodMatch'), formatDeltaE(deltaE))
      : '';
  }
  const similarCodes = markers
    .filter((other, index) => Math.abs(index - colorIndex) === 1 && hasColor(other))
    .filter(neighbor => !areColorsDistinguishable(marker.hex, neighbor.hex, visionMode))
    .map(({ code }) => code);
  return joinDetails(
    visionMode === 'grey' && `L* ${formatNumber(Math.round(marker.lab.l))}`,
    similarCodes.length > 0 && t('palettes.editor.similarTo', { codes: similarCodes.join(', ') }),
  );
}
