import { convertLabToHex } from '../color/lab';
import { MAX_PALETTE_COLOR_COUNT } from '../entities/limits';
import type { Palette, PaletteColor } from '../entities/palette';
import {
  applyTargets,
  findCoveredTargetIndexes,
  type PaletteTarget,
  selectColors,
} from './applyTargets';
import { convertLabsToTargets, getSceneTargets } from './createPalette';
import { getBaseMarker, listFixedColors, type PaletteContext } from './paletteRules';
import { createSchemeTargets } from './schemeTargets';

const MIN_COLOR_COUNT = 2;

/** True when the source of `palette` can supply other numbers of colours. */
export function isResizable({ baseMarkerId, sceneId, photoLabSets }: Palette): boolean {
  return (baseMarkerId ?? sceneId ?? photoLabSets) !== undefined;
}

function listSourceTargets(
  palette: Palette,
  colorCount: number,
  context: PaletteContext,
): PaletteTarget[] {
  const base = getBaseMarker(palette, context.catalog);
  return base && palette.scheme
    ? convertLabsToTargets(createSchemeTargets(base, palette.scheme, colorCount))
    : getSceneTargets(palette.sceneId, context).slice(0, colorCount);
}

/** Returns colours for the scheme's or scene's targets that `palette` does not cover yet. */
function selectAdditionalColors(
  palette: Palette,
  colorCount: number,
  context: PaletteContext,
): PaletteColor[] {
  const targets = listSourceTargets(palette, colorCount, context);
  if (targets.length <= palette.colors.length) {
    return [];
  }
  const coveredIndexes = findCoveredTargetIndexes(palette.colors, targets, context);
  const openTargets = targets.filter((_, index) => !coveredIndexes.includes(index));
  return selectColors(palette, palette.colors, openTargets, context).filter(
    color => color !== undefined,
  );
}

/** Returns `colorCount` colours of `palette`, preferring fixed ones, then those that its source has at that size. */
function selectRemainingColors(
  palette: Palette,
  colorCount: number,
  context: PaletteContext,
): PaletteColor[] {
  const { colors } = palette;
  const targetHexes = listSourceTargets(palette, colorCount, context).map(({ lab }) =>
    convertLabToHex(lab),
  );
  const rankedColors = new Set([
    ...listFixedColors(palette, context.catalog),
    ...colors.filter(
      ({ targetLab }) => targetLab && targetHexes.includes(convertLabToHex(targetLab)),
    ),
    ...colors,
  ]);
  const remainingColors = [...rankedColors].slice(0, colorCount);
  return colors.filter(color => remainingColors.includes(color));
}

/**
 * Returns `palette` with `colorCount` colours, which is one of listColorCounts. A photo palette takes the
 * photo's colours for that count. Any other gains or loses colours, and keeps the rest.
 */
export function resizePalette(
  palette: Palette,
  colorCount: number,
  context: PaletteContext,
): Palette {
  const { colors, photoLabSets } = palette;
  const photoLabs = photoLabSets?.find(labs => labs.length === colorCount);
  if (photoLabs) {
    return applyTargets(palette, convertLabsToTargets(photoLabs), context);
  }
  if (colorCount >= colors.length) {
    return {
      ...palette,
      colors: [...colors, ...selectAdditionalColors(palette, colorCount, context)],
    };
  }
  return { ...palette, colors: selectRemainingColors(palette, colorCount, context) };
}

/** Returns the current colour count and those that resizePalette can reach, in ascending order. */
export function listColorCounts(palette: Palette, context: PaletteContext): number[] {
  const { colors, photoLabSets } = palette;
  const fixedCount = listFixedColors(palette, context.catalog).length;
  const sourceCounts =
    photoLabSets?.map(labs => labs.length) ??
    resizePalette(palette, MAX_PALETTE_COLOR_COUNT, context).colors.map((_, index) => index + 1);
  const reachableCounts = sourceCounts.filter(
    count => count >= Math.max(MIN_COLOR_COUNT, fixedCount),
  );
  return [...new Set([colors.length, ...reachableCounts])].sort((first, second) => first - second);
}
