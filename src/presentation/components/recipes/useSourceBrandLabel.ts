import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../../domain/entities/recipe';
import { useCatalog } from '../../hooks/useCollection';

/** Returns "Written for Copic", or undefined when `sourceBrandId` is unset or not in the catalog. */
export function useSourceBrandLabel({ sourceBrandId }: Recipe): string | undefined {
  const { t } = useTranslation();
  const brand = useCatalog().brands.find(({ id }) => id === sourceBrandId);
  return brand && t('recipes.writtenFor', { brand: brand.name });
}
