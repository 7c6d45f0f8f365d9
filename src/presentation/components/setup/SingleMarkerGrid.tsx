import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import type { Series } from '../../../domain/entities/catalog';
import { useCatalog } from '../../hooks/useCollection';
import { useMarkerSearch } from '../../hooks/useMarkerSearch';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { NoResultsState } from '../common/NoResultsState';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { TileGrid } from '../common/TileGrid';
import { MarkerCheckbox } from './MarkerCheckbox';

interface SingleMarkerGridProps {
  series: Series;
}

export function SingleMarkerGrid({ series }: SingleMarkerGridProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [query, setQuery] = useState('');
  const markers = useMemo(() => resolveMarkers(catalog, series.markerIds), [catalog, series]);
  const searchResults = useMarkerSearch(markers, query);
  const sections = useMemo(
    () => [{ items: searchResults?.map(({ marker }) => marker) ?? markers }],
    [searchResults, markers],
  );
  return (
    <>
      <Box paddingHorizontal="l" paddingBottom="m">
        <SearchField
          placeholder={t('markers.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      </Box>
      {searchResults?.length === 0 ? (
        <ScrollContent>
          <NoResultsState message={t('markers.searchHint')}>
            <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
          </NoResultsState>
        </ScrollContent>
      ) : (
        <TileGrid
          sections={sections}
          scrollResetKey={series.id + query}
          renderTile={marker => <MarkerCheckbox marker={marker} />}
        />
      )}
    </>
  );
}
