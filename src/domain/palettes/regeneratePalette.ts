import { rotateHue } from '../color/lch';
import { createRandomGenerator } from '../common/random';
import type { Catalog } from '../entities/catalog';
import type { Palette, PaletteColor } from '../entities/palette';
import { selectColors } from './applyTargets';
import { getTargetLab, listMarkers } from './paletteColors';
import {
  canBuildPalettes,
  getCandidateRule,
  listFixedColors,
  type PaletteContext,
} from './paletteRules';
import { calculateSnapCost, snapTargets } from './snapTargets';

/** The ink ids of each combination that has been shown. */
export type RegenerationHistory = readonly (readonly string[])[];

export interface Regeneration {
  palette: Palette;
  history: RegenerationHistory;
}

export type RegenerationBlocker = 'tooFewMarkers' | 'allLocked' | 'noAlternative';

const SEED_ATTEMPT_COUNT = 8;
const MAX_HUE_JITTER = 10;

function listInkIds(catalog: Catalog, colors: readonly PaletteColor[]): string[] {
  return listMarkers(catalog, colors).map(({ inkId }) => inkId);
}

/** Returns the entries of `history` that contain all of `inkIds`. */
function filterHistory(
  history: RegenerationHistory,
  inkIds: readonly string[],
): RegenerationHistory {
  return history.filter(entry => inkIds.every(inkId => entry.includes(inkId)));
}

/** Changes the marker and keeps the target, so that repeated regeneration does not drift. */
function assignMarker(catalog: Catalog, color: PaletteColor, markerId: string): PaletteColor {
  return { ...color, markerId, targetLab: getTargetLab(catalog, color) };
}

/** Snaps the targets with their hues jittered by `seed`. Returns undefined when a position stays empty. */
function snapJitteredTargets(
  palette: Palette,
  seed: number,
  context: PaletteContext,
): PaletteColor[] | undefined {
  const { catalog } = context;
  const generateRandom = createRandomGenerator(seed);
  const fixedColors = listFixedColors(palette, catalog);
  const openColors = palette.colors.filter(color => !fixedColors.includes(color));
  const targets = openColors.map(color => ({
    lab: rotateHue(getTargetLab(catalog, color), (2 * generateRandom() - 1) * MAX_HUE_JITTER),
  }));
  const newColors = selectColors(palette, fixedColors, targets, context);
  if (!newColors.every(color => color !== undefined)) {
    return undefined;
  }
  return palette.colors.map(color =>
    fixedColors.includes(color)
      ? color
      : assignMarker(catalog, color, newColors[openColors.indexOf(color)].markerId),
  );
}

/** Returns the colours after the cheapest change of one marker that gives a combination outside `history`. */
function findCheapestSwap(
  palette: Palette,
  history: RegenerationHistory,
  { catalog, usableMarkers }: PaletteContext,
): PaletteColor[] | undefined {
  const candidateRule = getCandidateRule(palette, catalog);
  const markers = listMarkers(catalog, palette.colors);
  const fixedColors = listFixedColors(palette, catalog);
  const swaps = palette.colors.flatMap((color, index) => {
    if (fixedColors.includes(color)) {
      return [];
    }
    const targetLab = getTargetLab(catalog, color);
    const otherMarkers = markers.filter((_, otherIndex) => otherIndex !== index);
    const shownInkIds = filterHistory(
      history,
      otherMarkers.map(({ inkId }) => inkId),
    ).flat();
    const excludedInkIds = new Set([markers[index].inkId, ...shownInkIds]);
    const [match] = snapTargets(
      [targetLab],
      usableMarkers,
      marker => !excludedInkIds.has(marker.inkId) && candidateRule(marker, otherMarkers),
    );
    if (!match) {
      return [];
    }
    const cost =
      calculateSnapCost(targetLab, match.marker) - calculateSnapCost(targetLab, markers[index]);
    return [{ index, markerId: match.marker.id, cost }];
  });
  const [swap] = swaps.sort((first, second) => first.cost - second.cost);
  return (
    swap &&
    palette.colors.map((color, index) =>
      index === swap.index ? assignMarker(catalog, color, swap.markerId) : color,
    )
  );
}

/** Returns the reason why `palette` cannot be regenerated, if there is one. */
export function findRegenerationBlocker(
  palette: Palette,
  context: PaletteContext,
): RegenerationBlocker | undefined {
  if (!canBuildPalettes(context.usableMarkers)) {
    return 'tooFewMarkers';
  }
  if (listFixedColors(palette, context.catalog).length === palette.colors.length) {
    return 'allLocked';
  }
  return findCheapestSwap(palette, [], context) ? undefined : 'noAlternative';
}

/**
 * Returns a combination of markers that is not in `previousHistory`, with fixed colours in place.
 *
 * Hue jitter rarely changes the result for a small collection, so a single swap is the fallback.
 * When every swap has been shown, the history restarts. Without any alternative, the colours stay.
 */
export function regeneratePalette(
  palette: Palette,
  previousHistory: RegenerationHistory,
  context: PaletteContext,
): Regeneration {
  const inkIds = listInkIds(context.catalog, palette.colors);
  const history = [...previousHistory.filter(entry => entry.length === inkIds.length), inkIds];
  const lastSeed = palette.seed + SEED_ATTEMPT_COUNT;

  for (let attempt = 1; attempt <= SEED_ATTEMPT_COUNT; attempt++) {
    const seed = palette.seed + attempt;
    const colors = snapJitteredTargets(palette, seed, context);
    if (colors && filterHistory(history, listInkIds(context.catalog, colors)).length === 0) {
      return { palette: { ...palette, seed, colors }, history };
    }
  }
  const swappedColors = findCheapestSwap(palette, history, context);
  const colors = swappedColors ?? findCheapestSwap(palette, [], context) ?? palette.colors;
  return {
    palette: { ...palette, seed: lastSeed, colors },
    history: swappedColors ? history : [inkIds],
  };
}
