import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PASTED_TEXT_LENGTH } from '../../../domain/entities/limits';
import { MAX_TRANSLATED_MARKER_COUNT } from '../../../domain/recipes/translateRecipe';
import { useFormatters } from '../../hooks/useFormatters';
import { LoadingState } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { NoMarkersState } from '../markers/NoMarkersState';
import { TranslatorIntro } from './TranslatorIntro';
import type { RecipeSource } from './useRecipeSource';
import type { RecipeTranslation } from './useRecipeTranslation';

interface TranslatorStatusProps {
  source: RecipeSource;
  translation: RecipeTranslation;
}

/** Explains why there are no translated steps, and what to do next. */
export function TranslatorStatus({ source, translation }: TranslatorStatusProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  if (translation.target.usableMarkers.length === 0) {
    return (
      <NoMarkersState
        title={t('translator.noMarkers.title')}
        message={t('translator.noMarkers.message')}
      />
    );
  }
  if (source.isTooLong) {
    return (
      <Notice
        tone="error"
        message={t('translator.tooLong', { limit: formatNumber(MAX_PASTED_TEXT_LENGTH) })}
      />
    );
  }
  if (source.text.trim() === '') {
    return <TranslatorIntro onLoadText={source.loadText} />;
  }
  if (source.isParsing && source.parsedRecipe.normalizedText === '') {
    return <LoadingState message={t('translator.reading')} />;
  }
  if (translation.hasTooManyMarkers) {
    return (
      <Notice
        tone="error"
        message={t('translator.tooManyMarkers', {
          limit: formatNumber(MAX_TRANSLATED_MARKER_COUNT),
        })}
      />
    );
  }
  return <Notice title={t('translator.noCodes.title')} message={t('translator.noCodes.message')} />;
}
