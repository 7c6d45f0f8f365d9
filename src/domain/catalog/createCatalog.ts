import { groupBy, indexBy } from '../common/groupBy';
import type { Catalog, CatalogTables } from '../entities/catalog';

/** Adds the lookup maps and the ink list to `tables`. */
export function createCatalog({ brands, series, sets, markers }: CatalogTables): Catalog {
  const markersByInkId = groupBy(markers, marker => marker.inkId);
  return {
    brands,
    series,
    sets,
    markers,
    inks: Array.from(markersByInkId.values(), inkMarkers => inkMarkers[0]),
    brandsById: indexBy(brands, ({ id }) => id),
    seriesById: indexBy(series, ({ id }) => id),
    markersById: indexBy(markers, ({ id }) => id),
    markersByInkId,
  };
}
