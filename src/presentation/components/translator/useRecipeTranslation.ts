import { useMemo, useState } from 'react';
import type { Marker } from '../../../domain/entities/marker';
import type { Replacements } from '../../../domain/recipes/assignMarkers';
import type { RecipeGroup } from '../../../domain/recipes/parseRecipeText';
import {
  MAX_TRANSLATED_MARKER_COUNT,
  type TranslatedGroup,
  translateRecipe,
} from '../../../domain/recipes/translateRecipe';
import {
  createTranslationTarget,
  type TranslationTarget,
} from '../../../domain/recipes/translationTarget';
import { useCatalog, useCollection } from '../../hooks/useCollection';

export interface RecipeTranslation {
  /** Empty without usable markers, and when `hasTooManyMarkers`. */
  groups: TranslatedGroup[];
  hasTooManyMarkers: boolean;
  target: TranslationTarget;
  /** Undefined for all of the user's brands. */
  targetBrandId?: string;
  setTargetBrandId(brandId: string | undefined): void;
  replaceMarker(source: Marker, marker: Marker): void;
  hasReplacements: boolean;
  resetReplacements(): void;
}

export function useRecipeTranslation(sourceGroups: readonly RecipeGroup[]): RecipeTranslation {
  const catalog = useCatalog();
  const collection = useCollection();
  const [chosenBrandId, setChosenBrandId] = useState<string>();
  const [replacements, setReplacements] = useState<Replacements>(new Map());
  // The last usable marker of the chosen brand can be removed while this screen is mounted.
  const targetBrandId = collection.usableMarkers.find(
    ({ brandId }) => brandId === chosenBrandId,
  )?.brandId;
  const target = useMemo(
    () => createTranslationTarget(catalog, collection, targetBrandId),
    [catalog, collection, targetBrandId],
  );
  const sources = sourceGroups.flatMap(({ markers }) => markers);
  const hasTooManyMarkers = sources.length > MAX_TRANSLATED_MARKER_COUNT;
  const canTranslate = !hasTooManyMarkers && target.usableMarkers.length > 0;
  const groups = useMemo(
    () => (canTranslate ? translateRecipe(sourceGroups, target, replacements) : []),
    [canTranslate, sourceGroups, target, replacements],
  );

  return {
    groups,
    hasTooManyMarkers,
    target,
    targetBrandId,
    setTargetBrandId: setChosenBrandId,
    hasReplacements: sources.some(({ inkId }) => replacements.has(inkId)),
    resetReplacements: () => setReplacements(new Map()),
    replaceMarker: (source, marker) =>
      setReplacements(new Map(replacements).set(source.inkId, marker.inkId)),
  };
}
