import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Brand } from '../../../domain/entities/catalog';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { ChipRow } from '../common/ChipRow';
import { OptionChip } from '../common/OptionChip';
import type { Option } from '../common/OptionSheet';
import type { RecipeSource } from './useRecipeSource';
import type { RecipeTranslation } from './useRecipeTranslation';

interface TranslatorChipsProps {
  source: RecipeSource;
  translation: RecipeTranslation;
}

function createBrandOptions(
  defaultLabel: string,
  brands: readonly Brand[],
): Option<string | undefined>[] {
  return [
    { value: undefined, label: defaultLabel },
    ...brands.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function TranslatorChips({ source, translation }: TranslatorChipsProps): ReactElement {
  const { t } = useTranslation();
  const { brands } = useCatalog();
  const ownedBrandIds = new Set(useCollection().usableMarkers.map(({ brandId }) => brandId));
  const sourceBrand = brands.find(({ id }) => id === source.parsedRecipe.brandId);
  const targetBrand = brands.find(({ id }) => id === translation.targetBrandId);
  return (
    <ChipRow>
      <OptionChip
        label={
          sourceBrand
            ? t('translator.source.brand', { brand: sourceBrand.name })
            : t('translator.source.any')
        }
        isSelected={sourceBrand !== undefined}
        title={t('recipes.sourceBrand')}
        options={createBrandOptions(t('translator.source.detect'), brands)}
        selectedValue={source.chosenBrandId}
        onSelect={source.chooseBrand}
      />
      <OptionChip
        label={
          targetBrand
            ? t('translator.target.brand', { brand: targetBrand.name })
            : t('translator.target.any')
        }
        isSelected={targetBrand !== undefined}
        title={t('translator.target.title')}
        options={createBrandOptions(
          t('translator.target.all'),
          brands.filter(({ id }) => ownedBrandIds.has(id)),
        )}
        selectedValue={translation.targetBrandId}
        onSelect={translation.setTargetBrandId}
      />
    </ChipRow>
  );
}
