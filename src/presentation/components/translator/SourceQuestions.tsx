import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CODE_NUMBERINGS } from '../../../domain/catalog/codeNumbering';
import { useCatalog } from '../../hooks/useCollection';
import { Chip } from '../common/Chip';
import { QuestionCard } from './QuestionCard';
import { UnknownCodesCard } from './UnknownCodesCard';
import type { RecipeSource } from './useRecipeSource';

interface SourceQuestionsProps {
  source: RecipeSource;
}

/** One card each for an ambiguous brand, an ambiguous numbering and unknown codes. */
export function SourceQuestions({ source }: SourceQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const { brandId, ambiguousBrandIds, numbering, collidingCodes, unknownCodes } =
    source.parsedRecipe;
  const ambiguousBrands = useCatalog().brands.filter(({ id }) => ambiguousBrandIds.includes(id));
  return (
    <>
      {ambiguousBrands.length > 0 && (
        <QuestionCard
          title={t('translator.ambiguous.title')}
          message={t('translator.ambiguous.message')}
        >
          {ambiguousBrands.map(({ id, name }) => (
            <Chip
              key={id}
              kind="radio"
              label={name}
              isSelected={id === brandId}
              onPress={() => source.chooseBrand(id)}
            />
          ))}
        </QuestionCard>
      )}
      {collidingCodes.length > 0 && (
        <QuestionCard
          title={t('translator.numbering.title')}
          message={t('translator.numbering.message', { codes: collidingCodes.join(', ') })}
        >
          {CODE_NUMBERINGS.map(value => (
            <Chip
              key={value}
              kind="radio"
              label={t(`translator.numbering.${value}`)}
              isSelected={value === numbering}
              onPress={() => source.chooseNumbering(value)}
            />
          ))}
        </QuestionCard>
      )}
      {unknownCodes.length > 0 && (
        <UnknownCodesCard codes={unknownCodes} onSettle={source.settleUnknownCode} />
      )}
    </>
  );
}
