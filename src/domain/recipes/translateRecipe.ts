import { listDistinctInks } from '../catalog/distinctInks';
import type { SearchResult } from '../catalog/searchMarkers';
import { calculateDeltaE } from '../color/deltaE';
import { indexBy } from '../common/groupBy';
import { hasColor, type Marker } from '../entities/marker';
import { findNearestMarkers, getColorIndex } from '../matching/colorIndex';
import { ROUGH_MAX_DELTA_E } from '../matching/matchQuality';
import { assignMarkers, type Replacements } from './assignMarkers';
import type { RecipeGroup } from './parseRecipeText';
import { findStepWarning, type MarkerPair, type StepWarning } from './stepWarnings';
import type { TranslationTarget } from './translationTarget';

/** The time of an assignment grows with the cube of the marker count. */
export const MAX_TRANSLATED_MARKER_COUNT = 200;

export interface MatchedStep extends MarkerPair {
  status: 'matched';
  /** Undefined for a blender. */
  deltaE?: number;
  warning?: StepWarning;
}

export interface MissingStep {
  status: 'missing';
  source: Marker;
  /** The marker that would fill the step: one of the user's brands, otherwise `source` itself. */
  suggestion: SearchResult;
}

export type TranslatedStep = MatchedStep | MissingStep;

export interface TranslatedGroup {
  label?: string;
  steps: TranslatedStep[];
}

function findSuggestion(
  source: Marker,
  { purchasableInks }: TranslationTarget,
  excludedMarkers: ReadonlySet<Marker>,
): SearchResult {
  const nearestMatch = findNearestMarkers(
    getColorIndex(purchasableInks),
    source.lab,
    excludedMarkers.size + 1,
  ).find(({ marker, deltaE }) => !excludedMarkers.has(marker) && deltaE <= ROUGH_MAX_DELTA_E);
  return nearestMatch ?? { marker: source };
}

function translateBlender(source: Marker, target: TranslationTarget): TranslatedStep {
  if (target.blender) {
    return { status: 'matched', source, marker: target.blender };
  }
  const marker = target.purchasableInks.find(ink => !hasColor(ink)) ?? source;
  return { status: 'missing', source, suggestion: { marker } };
}

/** Returns one step for each of `sources`, which have distinct inks. */
function translateBlend(
  sources: readonly Marker[],
  target: TranslationTarget,
  replacements: Replacements,
): TranslatedStep[] {
  const assignments = assignMarkers(sources.filter(hasColor), target.usableMarkers, replacements);
  const earlierSteps: MarkerPair[] = [];
  const suggestedMarkers = new Set<Marker>();
  return sources.map(source => {
    if (!hasColor(source)) {
      return translateBlender(source, target);
    }
    const marker = assignments.get(source.inkId);
    if (!marker) {
      const suggestion = findSuggestion(source, target, suggestedMarkers);
      suggestedMarkers.add(suggestion.marker);
      return { status: 'missing', source, suggestion };
    }
    const warning = findStepWarning({ source, marker }, earlierSteps);
    earlierSteps.push({ source, marker });
    return {
      status: 'matched',
      source,
      marker,
      deltaE: calculateDeltaE(source.lab, marker.lab),
      warning,
    };
  });
}

/** Each group is a blend, except that a run of one-marker groups ("Base: E11", "Shade: E13") is one. */
function splitIntoBlends(groups: readonly RecipeGroup[]): RecipeGroup[][] {
  const blends: RecipeGroup[][] = [];
  groups.forEach((group, groupIndex) => {
    if (group.markers.length === 1 && groups[groupIndex - 1]?.markers.length === 1) {
      blends[blends.length - 1].push(group);
    } else {
      blends.push([group]);
    }
  });
  return blends;
}

/** Translates `groups` step by step. Within a blend, distinct sources get distinct markers. */
export function translateRecipe(
  groups: readonly RecipeGroup[],
  target: TranslationTarget,
  replacements: Replacements = new Map(),
): TranslatedGroup[] {
  return splitIntoBlends(groups).flatMap(blendGroups => {
    const sources = listDistinctInks(blendGroups.flatMap(({ markers }) => markers));
    const steps = translateBlend(sources, target, replacements);
    const stepsByInkId = indexBy(steps, ({ source }) => source.inkId);
    return blendGroups.map(({ label, markers }) => ({
      label,
      steps: markers.flatMap(({ inkId }) => stepsByInkId.get(inkId) ?? []),
    }));
  });
}

/** Returns the ids of the matched markers in the order of first use. */
export function listTranslatedMarkerIds(groups: readonly TranslatedGroup[]): string[] {
  const markerIds = groups.flatMap(({ steps }) =>
    steps.flatMap(step => (step.status === 'matched' ? step.marker.id : [])),
  );
  return [...new Set(markerIds)];
}
