import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { getInksByBrandId } from '../../../domain/catalog/brandInks';
import type { Brand } from '../../../domain/entities/catalog';
import { suggestPurchases } from '../../../domain/shopping/buyNext';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useSteppedResult } from '../../hooks/useSteppedResult';
import { EmptyState } from '../common/EmptyState';
import { LoadingState } from '../common/LoadingState';
import { Text } from '../common/Text';
import { SuggestionCard } from './SuggestionCard';

interface SuggestionListProps {
  brand: Brand;
}

export function SuggestionList({ brand }: SuggestionListProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const collection = useCollection();
  const createSteps = useCallback(
    () => suggestPurchases(getInksByBrandId(catalog).get(brand.id) ?? [], collection.usableMarkers),
    [catalog, brand, collection],
  );
  const suggestions = useSteppedResult(createSteps);

  if (!suggestions) {
    return <LoadingState message={t('shopping.buyNext.loading', { brand: brand.name })} />;
  }
  if (suggestions.length === 0) {
    return (
      <EmptyState
        title={t('shopping.buyNext.complete.title', { brand: brand.name })}
        message={t('shopping.buyNext.complete.message')}
      />
    );
  }
  return (
    <>
      <Text variant="caption">{t('shopping.buyNext.hint')}</Text>
      {suggestions.map((suggestion, index) => (
        <SuggestionCard key={suggestion.marker.id} suggestion={suggestion} rank={index + 1} />
      ))}
    </>
  );
}
