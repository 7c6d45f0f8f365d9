import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { searchMarkers, type SearchResult } from '../../domain/catalog/searchMarkers';
import { normalizeText } from '../../domain/common/text';
import { COLOR_FAMILIES, type Marker } from '../../domain/entities/marker';
import { useCatalog } from './useCollection';

/** Returns the `candidates` (one marker per ink) that match `query`, or undefined for a blank query. */
export function useMarkerSearch(
  candidates: readonly Marker[],
  query: string,
  hexResultCount?: number,
): SearchResult[] | undefined {
  const { t } = useTranslation();
  const catalog = useCatalog();
  // Deferring lets the typed character appear before the result list re-renders.
  const deferredQuery = useDeferredValue(query);

  const familiesByWord = useMemo(
    () =>
      new Map(
        COLOR_FAMILIES.flatMap(family =>
          normalizeText(t(`markers.familyWords.${family}`))
            .split(' ')
            .map(word => [word, family] as const),
        ),
      ),
    [t],
  );

  return useMemo(
    () =>
      deferredQuery.trim()
        ? searchMarkers({ catalog, candidates, familiesByWord }, deferredQuery, hexResultCount)
        : undefined,
    [catalog, candidates, familiesByWord, deferredQuery, hexResultCount],
  );
}
