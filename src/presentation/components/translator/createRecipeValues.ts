import type { TFunction } from 'i18next';
import { MAX_LONG_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/entities/limits';
import type { RecipeContent } from '../../../domain/entities/recipe';
import {
  listTranslatedMarkerIds,
  type TranslatedGroup,
  type TranslatedStep,
} from '../../../domain/recipes/translateRecipe';

function formatStep(t: TFunction, step: TranslatedStep): string {
  const source = `${step.source.brandName} ${step.source.code}`;
  return step.status === 'matched'
    ? t('translator.saved.matched', {
        marker: `${step.marker.brandName} ${step.marker.code}`,
        source,
      })
    : t('translator.saved.missing', { source });
}

function formatGroup(t: TFunction, { label, steps }: TranslatedGroup): string {
  const lines = steps.map((step, stepIndex) => `${stepIndex + 1}. ${formatStep(t, step)}`);
  return (label ? [label, ...lines] : lines).join('\n');
}

/** Returns the content of a new recipe. Its steps end with `originalText` if that fits their limit. */
export function createRecipeValues(
  t: TFunction,
  groups: readonly TranslatedGroup[],
  originalText: string,
  sourceBrandId: string | undefined,
): RecipeContent {
  const title = groups.flatMap(({ label }) => label ?? []).join(', ');
  const translatedSteps = groups.map(group => formatGroup(t, group)).join('\n\n');
  const steps = `${translatedSteps}\n\n${t('translator.saved.original')}\n${originalText.trim()}`;
  return {
    title: title.length <= MAX_TITLE_LENGTH ? title : '',
    steps: steps.length <= MAX_LONG_TEXT_LENGTH ? steps : translatedSteps,
    markerIds: listTranslatedMarkerIds(groups),
    sourceBrandId,
  };
}
