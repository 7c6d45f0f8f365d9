import { calculateDeltaE } from '../color/deltaE';
import type { Lab } from '../color/lab';
import { MAX_PALETTE_COLOR_COUNT } from '../entities/limits';
import type { Palette, PaletteColor } from '../entities/palette';
import { solveAssignment } from '../matching/assignment';
import { getTargetLab, listMarkers } from './paletteColors';
import { getCandidateRule, listFixedColors, type PaletteContext } from './paletteRules';
import { type MarkerPredicate, snapTargets } from './snapTargets';

export interface PaletteTarget {
  lab: Lab;
  role?: string;
}

/** Returns a colour for each target that `palette` allows beside `keptColors`, or undefined when there is none. */
export function selectColors(
  palette: Palette,
  keptColors: readonly PaletteColor[],
  targets: readonly PaletteTarget[],
  { catalog, usableMarkers }: PaletteContext,
): (PaletteColor | undefined)[] {
  const candidateRule = getCandidateRule(palette, catalog);
  const selectedMarkers = listMarkers(catalog, keptColors);
  const isAllowed: MarkerPredicate = marker => candidateRule(marker, selectedMarkers);
  const matches = snapTargets(
    targets.map(({ lab }) => lab),
    usableMarkers,
    isAllowed,
  );

  return targets.map(({ lab, role }, index) => {
    let match = matches[index];
    // The markers of one assignment have distinct inks, but can break the monochrome lightness gap.
    if (match && !isAllowed(match.marker)) {
      [match] = snapTargets([lab], usableMarkers, isAllowed);
    }
    if (!match) {
      return undefined;
    }
    selectedMarkers.push(match.marker);
    return { markerId: match.marker.id, role, targetLab: lab };
  });
}

/** Returns the index of the target that each colour covers best. There must be at least as many targets as colours. */
export function findCoveredTargetIndexes(
  colors: readonly PaletteColor[],
  targets: readonly PaletteTarget[],
  { catalog }: PaletteContext,
): number[] {
  return solveAssignment(
    colors.map(color =>
      targets.map(({ lab }) => calculateDeltaE(getTargetLab(catalog, color), lab)),
    ),
  );
}

/**
 * Rebuilds `palette` from the first MAX_PALETTE_COLOR_COUNT of `allTargets`, in their order. Each
 * fixed colour stays and covers the target nearest to it; the other targets are snapped to usable markers.
 */
export function applyTargets(
  palette: Palette,
  allTargets: readonly PaletteTarget[],
  context: PaletteContext,
): Palette {
  const targets = allTargets.slice(0, MAX_PALETTE_COLOR_COUNT);
  const fixedColors = listFixedColors(palette, context.catalog);
  if (fixedColors.length > targets.length) {
    return { ...palette, colors: fixedColors };
  }
  const coveredTargets = findCoveredTargetIndexes(fixedColors, targets, context).map(
    index => targets[index],
  );
  const openTargets = targets.filter(target => !coveredTargets.includes(target));
  const newColors = selectColors(palette, fixedColors, openTargets, context);
  const colors = targets.map(target =>
    coveredTargets.includes(target)
      ? { ...fixedColors[coveredTargets.indexOf(target)], role: target.role, targetLab: target.lab }
      : newColors[openTargets.indexOf(target)],
  );
  return { ...palette, colors: colors.filter(color => color !== undefined) };
}
