import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  HEX_RESULT_PAGE_SIZE,
  isHexQuery,
  type SearchResult,
} from '../../../domain/catalog/searchMarkers';
import {
  dependsOnOwnership,
  EMPTY_FILTER,
  filterMarkers,
  isFilterActive,
  type MarkerFilter,
} from '../../../domain/collection/markerFilter';
import { calculateSum } from '../../../domain/common/statistics';
import type { Marker } from '../../../domain/entities/marker';
import type { OwnedMarkersById } from '../../../domain/entities/ownedMarker';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useMarkerSearch } from '../../hooks/useMarkerSearch';
import { useRecords } from '../../hooks/useRecords';
import { useSettings } from '../../hooks/useSettings';
import type { GridSection } from '../common/TileGrid';
import { useMarkerSections } from '../markers/useMarkerSections';

/** The search, filter and results of the Colours tab. */
export interface ColorBrowser {
  query: string;
  setQuery: (query: string) => void;
  filter: MarkerFilter;
  setFilter: (filter: MarkerFilter) => void;
  sections: GridSection<SearchResult>[];
  resultCount: number;
  /** True when `query` finds nothing within `filter`, and `sections` holds its results in the whole catalog. */
  isCatalogFallback: boolean;
  /** Defined while a hex search has more results than it shows. */
  showMoreResults?: () => void;
}

const NO_OWNED_MARKERS: OwnedMarkersById = new Map();
const NO_MARKERS: readonly Marker[] = [];

export function useColorBrowser(): ColorBrowser {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const { unknownMarkers } = useCollection();
  const ownedMarkers = useRecords('ownedMarkers');
  const [{ query, hexResultCount }, setSearch] = useState({
    query: '',
    hexResultCount: HEX_RESULT_PAGE_SIZE,
  });
  const [filter, setFilter] = useState<MarkerFilter>({ ...EMPTY_FILTER, isOwnedOnly: true });

  // The catalog view is not filtered and sorted again when a marker is added or removed.
  const relevantOwnedMarkers = dependsOnOwnership(filter) ? ownedMarkers : NO_OWNED_MARKERS;
  const candidates = useMemo(
    () => filterMarkers(catalog, relevantOwnedMarkers, filter),
    [catalog, relevantOwnedMarkers, filter],
  );
  const filteredResults = useMarkerSearch(candidates, query, hexResultCount);
  const isCatalogFallback = filteredResults?.length === 0 && isFilterActive(filter);
  const catalogResults = useMarkerSearch(
    isCatalogFallback ? catalog.inks : NO_MARKERS,
    query,
    hexResultCount,
  );
  const searchResults = isCatalogFallback ? catalogResults : filteredResults;
  const sortedSections = useMarkerSections(candidates, useSettings().sortOrder);

  const sections = useMemo(() => {
    if (searchResults) {
      return [{ items: searchResults }];
    }
    const unknownSection = {
      title: t('colors.unknownMarkers'),
      items: unknownMarkers.map(marker => ({ marker })),
    };
    const isWholeCollection =
      filter.isOwnedOnly && !isFilterActive({ ...filter, isOwnedOnly: false });
    return isWholeCollection && unknownMarkers.length > 0
      ? [...sortedSections, unknownSection]
      : sortedSections;
  }, [searchResults, sortedSections, unknownMarkers, filter, t]);

  const hasMoreResults =
    isHexQuery(query) &&
    searchResults?.length === hexResultCount &&
    (isCatalogFallback ? catalog.inks : candidates).length > hexResultCount;
  return {
    query,
    setQuery: nextQuery => setSearch({ query: nextQuery, hexResultCount: HEX_RESULT_PAGE_SIZE }),
    filter,
    setFilter,
    sections,
    resultCount: calculateSum(sections.map(({ items }) => items.length)),
    isCatalogFallback,
    showMoreResults: hasMoreResults
      ? () => setSearch({ query, hexResultCount: hexResultCount + HEX_RESULT_PAGE_SIZE })
      : undefined,
  };
}
