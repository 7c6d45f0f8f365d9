import { convertHexToLab } from '../color/lab';
import type { Palette } from '../entities/palette';
import { applyTargets } from '../palettes/applyTargets';
import { getTargetLab, listMarkerIds } from '../palettes/paletteColors';
import { listFixedColors, type PaletteContext } from '../palettes/paletteRules';

/**
 * Snaps the first of `suggestedHexes` to usable markers, one for each colour of `palette`. A shorter
 * list is completed with the palette's own targets. Fixed colours stay at their index.
 */
export function applySuggestion(
  palette: Palette,
  suggestedHexes: readonly string[],
  context: PaletteContext,
): Palette {
  const suggestedLabs = suggestedHexes.map(convertHexToLab);
  const targets = palette.colors.map((color, index) => ({
    lab: suggestedLabs[index] ?? getTargetLab(context.catalog, color),
  }));
  const fixedColors = listFixedColors(palette, context.catalog);
  const fixedMarkerIds = listMarkerIds(fixedColors);
  const newColors = applyTargets(palette, targets, context).colors.filter(
    ({ markerId }) => !fixedMarkerIds.includes(markerId),
  );
  const colors = palette.colors
    .map(color => (fixedColors.includes(color) ? color : newColors.shift()))
    .filter(color => color !== undefined);
  return { ...palette, source: 'ai', photoLabSets: undefined, colors };
}
