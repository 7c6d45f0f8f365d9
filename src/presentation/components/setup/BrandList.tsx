import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchBrands } from '../../../domain/catalog/searchBrands';
import { useCatalog } from '../../hooks/useCollection';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { NoResultsState } from '../common/NoResultsState';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { BrandRow } from './BrandRow';

export function BrandList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const matches = searchBrands(useCatalog(), query);
  return (
    <>
      <Box paddingHorizontal="l" paddingBottom="s">
        <SearchField placeholder={t('setup.searchBrands')} query={query} onChangeQuery={setQuery} />
      </Box>
      <ScrollContent>
        {matches.length > 0 ? (
          <RowGroup>
            {matches.map(match => (
              <BrandRow key={match.brand.id} {...match} />
            ))}
          </RowGroup>
        ) : (
          <NoResultsState message={t('setup.noBrand')}>
            <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
          </NoResultsState>
        )}
        <Card>
          <ListRow
            icon={Plus}
            title={t('tools.items.CustomMarkerEditor.title')}
            subtitle={t('tools.items.CustomMarkerEditor.hint')}
            onPress={() =>
              navigation.navigate('CustomMarkerEditor', {
                initialValues: { brandName: matches.length === 0 ? query.trim() : '' },
              })
            }
          />
        </Card>
      </ScrollContent>
    </>
  );
}
