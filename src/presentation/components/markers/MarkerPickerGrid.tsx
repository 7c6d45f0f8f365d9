import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { preferOwnedMarker } from '../../../domain/collection/collection';
import type { Lab } from '../../../domain/color/lab';
import type { Marker } from '../../../domain/entities/marker';
import { findNearestMarkers, getColorIndex } from '../../../domain/matching/colorIndex';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useMarkerSearch } from '../../hooks/useMarkerSearch';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { NoResultsState } from '../common/NoResultsState';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { TileGrid } from '../common/TileGrid';
import { MarkerTile } from './MarkerTile';
import { useMarkerSections } from './useMarkerSections';

export interface MarkerPickerGridProps {
  /** The choices, one marker per ink. Pass a stable array, such as `collection.usableMarkers`. */
  markers: readonly Marker[];
  /** Adds a switch between `markers` and the whole catalog. */
  hasCatalogOption?: boolean;
  /** Lists the markers nearest to this colour first, with their ΔE. */
  referenceLab?: Lab;
  selectedIds?: readonly string[];
  onSelect: (marker: Marker) => void;
}

const SCOPES = ['owned', 'catalog'] as const;
const NEAREST_COUNT = 12;

export function MarkerPickerGrid({
  markers,
  hasCatalogOption,
  referenceLab,
  selectedIds = [],
  onSelect,
}: MarkerPickerGridProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const collection = useCollection();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(
    hasCatalogOption && markers.length === 0 ? 'catalog' : 'owned',
  );
  const [query, setQuery] = useState('');

  const candidates = useMemo(
    () =>
      scope === 'catalog' ? catalog.inks.map(ink => preferOwnedMarker(collection, ink)) : markers,
    [scope, catalog, collection, markers],
  );
  const searchResults = useMarkerSearch(candidates, query);
  const familySections = useMarkerSections(candidates, 'hue');
  const sections = useMemo(() => {
    if (searchResults) {
      return [{ items: searchResults }];
    }
    const nearestMatches =
      referenceLab && findNearestMarkers(getColorIndex(candidates), referenceLab, NEAREST_COUNT);
    return nearestMatches
      ? [
          { title: t('markers.picker.nearest'), items: nearestMatches },
          ...(candidates.length > NEAREST_COUNT ? familySections : []),
        ]
      : familySections;
  }, [searchResults, referenceLab, candidates, familySections, t]);

  return (
    <>
      <Box paddingHorizontal="l" paddingBottom="s" gap="s">
        <SearchField
          placeholder={t('markers.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
        />
        {hasCatalogOption && (
          <SegmentedControl
            label={t('markers.picker.scope')}
            values={SCOPES}
            selectedValue={scope}
            getLabel={value => t(`markers.scopes.${value}`)}
            onSelect={setScope}
          />
        )}
      </Box>
      {(searchResults ?? candidates).length === 0 ? (
        <ScrollContent>
          <NoResultsState
            message={t(searchResults ? 'markers.searchHint' : 'markers.picker.empty')}
          >
            {searchResults && (
              <Button
                variant="secondary"
                label={t('common.showAll')}
                onPress={() => setQuery('')}
              />
            )}
          </NoResultsState>
        </ScrollContent>
      ) : (
        <TileGrid
          sections={sections}
          scrollResetKey={scope + query}
          renderTile={result => (
            <MarkerTile
              {...result}
              isSelected={selectedIds.includes(result.marker.id)}
              hasOwnedBadge={scope === 'catalog'}
              onPress={onSelect}
            />
          )}
        />
      )}
    </>
  );
}
