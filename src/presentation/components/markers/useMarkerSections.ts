import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SearchResult } from '../../../domain/catalog/searchMarkers';
import { sortMarkers } from '../../../domain/catalog/sortMarkers';
import { groupBy } from '../../../domain/common/groupBy';
import type { Marker } from '../../../domain/entities/marker';
import type { SortOrder } from '../../../domain/entities/settings';
import type { GridSection } from '../common/TileGrid';

function createSections(
  t: TFunction,
  markers: readonly Marker[],
  sortOrder: SortOrder,
): GridSection<SearchResult>[] {
  const results = sortMarkers(markers, sortOrder).map(marker => ({ marker }));
  switch (sortOrder) {
    case 'hue':
      return Array.from(
        groupBy(results, ({ marker }) => marker.family),
        ([family, items]) => ({ title: t(`markers.families.${family}`), items }),
      );
    case 'code':
      return Array.from(
        groupBy(results, ({ marker }) => marker.brandName),
        ([title, items]) => ({ title, items }),
      );
    case 'lightness':
      return [{ items: results }];
  }
}

/** Sorts `markers` for a TileGrid: by family for 'hue', by brand for 'code', and in one run for 'lightness'. */
export function useMarkerSections(
  markers: readonly Marker[],
  sortOrder: SortOrder,
): GridSection<SearchResult>[] {
  const { t } = useTranslation();
  return useMemo(() => createSections(t, markers, sortOrder), [t, markers, sortOrder]);
}
