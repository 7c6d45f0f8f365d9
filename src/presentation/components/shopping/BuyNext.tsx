import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../hooks/useCollection';
import { ChipRow } from '../common/ChipRow';
import { ScrollContent } from '../common/ScrollContent';
import { NoMarkersState } from '../markers/NoMarkersState';
import { BrandChip, type BrandChipProps } from './BrandChip';
import { SuggestionList } from './SuggestionList';

export function BuyNext(brandChoice: BrandChipProps): ReactElement {
  const { t } = useTranslation();
  if (useCollection().usableMarkers.length === 0) {
    return (
      <ScrollContent>
        <NoMarkersState
          title={t('shopping.buyNext.noMarkers.title')}
          message={t('shopping.buyNext.noMarkers.message')}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <ChipRow>
        <BrandChip {...brandChoice} />
      </ChipRow>
      <ScrollContent gap="m">
        <SuggestionList brand={brandChoice.brand} />
      </ScrollContent>
    </>
  );
}
