import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { searchBrands } from '../../../domain/catalog/searchBrands';
import { useCatalog } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { NoResultsState } from '../common/NoResultsState';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { BrandRow } from './BrandRow';

interface BrandListProps {
  query: string;
  onClearQuery: () => void;
}

export function BrandList({ query, onClearQuery }: BrandListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const matches = searchBrands(useCatalog(), query);

  function openCustomMarkerEditor(brandName: string): void {
    navigation.navigate('CustomMarkerEditor', { initialValues: { brandName } });
  }

  if (matches.length === 0) {
    return (
      <ScrollContent>
        <NoResultsState message={t('setup.noBrand')}>
          <Button
            variant="secondary"
            icon={Plus}
            label={t('tools.items.CustomMarkerEditor.title')}
            onPress={() => openCustomMarkerEditor(query.trim())}
          />
          <Button variant="text" label={t('common.showAll')} onPress={onClearQuery} />
        </NoResultsState>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <RowGroup>
        {matches.map(match => (
          <BrandRow key={match.brand.id} {...match} />
        ))}
      </RowGroup>
      <Card>
        <ListRow
          icon={Plus}
          title={t('tools.items.CustomMarkerEditor.title')}
          subtitle={t('tools.items.CustomMarkerEditor.hint')}
          onPress={() => openCustomMarkerEditor('')}
        />
      </Card>
    </ScrollContent>
  );
}
