import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '../../../domain/common/groupBy';
import { listBrandSets } from '../../../domain/shopping/setCheck';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { NoResultsState } from '../common/NoResultsState';
import { ScrollContent } from '../common/ScrollContent';
import { VirtualList } from '../common/VirtualList';
import { BrandChip, type BrandChipProps } from './BrandChip';
import { SetCard } from './SetCard';

/** A brand's retail sets, one series at a time. */
export function SetBrowser(brandChoice: BrandChipProps): ReactElement {
  const { brand } = brandChoice;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const collection = useCollection();
  const [chosenSeriesId, setChosenSeriesId] = useState<string>();
  const setsBySeriesId = useMemo(
    () => groupBy(listBrandSets(catalog, collection, brand.id), set => set.seriesId),
    [catalog, collection, brand],
  );
  const seriesIds = [...setsBySeriesId.keys()];
  const selectedSeriesId = seriesIds.find(id => id === chosenSeriesId) ?? seriesIds[0];

  return (
    <>
      <ChipRow>
        <BrandChip {...brandChoice} />
        {seriesIds.map(seriesId => (
          <Chip
            key={seriesId}
            kind="radio"
            label={catalog.seriesById.get(seriesId)?.name ?? ''}
            isSelected={seriesId === selectedSeriesId}
            onPress={() => setChosenSeriesId(seriesId)}
          />
        ))}
      </ChipRow>
      {seriesIds.length > 0 ? (
        <VirtualList
          data={setsBySeriesId.get(selectedSeriesId)}
          scrollResetKey={selectedSeriesId}
          renderItem={({ item: set }) => (
            <SetCard set={set} onPress={() => navigation.navigate('SetCheck', { setId: set.id })} />
          )}
        />
      ) : (
        <ScrollContent>
          <NoResultsState message={t('shopping.sets.none', { brand: brand.name })}>
            <Button label={t('buyCheck.title')} onPress={() => navigation.navigate('BuyCheck')} />
          </NoResultsState>
        </ScrollContent>
      )}
    </>
  );
}
