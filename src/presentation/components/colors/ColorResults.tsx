import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isHexQuery } from '../../../domain/catalog/searchMarkers';
import { EMPTY_FILTER, isFilterActive } from '../../../domain/collection/markerFilter';
import { parseHex } from '../../../domain/color/srgb';
import type { Marker } from '../../../domain/entities/marker';
import { useCollection } from '../../hooks/useCollection';
import { useSettings } from '../../hooks/useSettings';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { NoResultsState } from '../common/NoResultsState';
import { Notice } from '../common/Notice';
import { ScrollContent } from '../common/ScrollContent';
import { TileGrid } from '../common/TileGrid';
import { MarkerTile } from '../markers/MarkerTile';
import { NoMarkersState } from '../markers/NoMarkersState';
import { HexBanner } from './HexBanner';
import type { ColorBrowser } from './useColorBrowser';

interface ColorResultsProps {
  browser: ColorBrowser;
  selectedInkId?: string;
  onSelect: (marker: Marker) => void;
}

/** The grid of the Colours tab, or the state that explains why it is empty. */
export function ColorResults({
  browser,
  selectedInkId,
  onSelect,
}: ColorResultsProps): ReactElement {
  const { t } = useTranslation();
  const { isGridDense, sortOrder } = useSettings();
  const { ownedCount } = useCollection();
  const { query, setQuery, filter, setFilter, sections, resultCount, showMoreResults } = browser;
  const hasQuery = query.trim() !== '';
  const queryHex = parseHex(query);
  const canSearchCatalog = hasQuery && isFilterActive(filter) && !browser.isCatalogFallback;

  if (isHexQuery(query) && !queryHex) {
    return (
      <ScrollContent>
        <Notice message={t('colors.hexHint')} />
      </ScrollContent>
    );
  }
  if (filter.isOwnedOnly && ownedCount === 0 && !browser.isCatalogFallback) {
    return (
      <ScrollContent>
        <NoMarkersState title={t('colors.empty.title')} message={t('colors.empty.message')}>
          <Button
            variant="text"
            label={t('colors.browseCatalog')}
            onPress={() => setFilter(EMPTY_FILTER)}
          />
        </NoMarkersState>
      </ScrollContent>
    );
  }
  if (resultCount === 0) {
    return (
      <ScrollContent>
        <NoResultsState message={t(hasQuery ? 'markers.searchHint' : 'colors.noFilterResults')}>
          {hasQuery ? (
            <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
          ) : (
            <Button
              variant="secondary"
              label={t('colors.resetFilters')}
              onPress={() => setFilter({ ...EMPTY_FILTER, isOwnedOnly: filter.isOwnedOnly })}
            />
          )}
        </NoResultsState>
      </ScrollContent>
    );
  }
  return (
    <TileGrid
      sections={sections}
      isDense={isGridDense}
      scrollResetKey={JSON.stringify([query, filter, sortOrder])}
      renderTile={result => (
        <MarkerTile
          {...result}
          isDense={isGridDense}
          isSelected={result.marker.inkId === selectedInkId}
          hasOwnedBadge={!filter.isOwnedOnly || browser.isCatalogFallback}
          onPress={onSelect}
        />
      )}
      header={
        <>
          {browser.isCatalogFallback && (
            <Box paddingBottom="m">
              <Notice message={t('colors.catalogFallback')} />
            </Box>
          )}
          {queryHex ? <HexBanner hex={queryHex} /> : null}
        </>
      }
      footer={
        <Box paddingTop="s">
          {showMoreResults && (
            <Button variant="secondary" label={t('common.showMore')} onPress={showMoreResults} />
          )}
          {canSearchCatalog && (
            <Button
              variant="text"
              label={t('colors.searchCatalog')}
              onPress={() => setFilter(EMPTY_FILTER)}
            />
          )}
        </Box>
      }
    />
  );
}
