import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';

/** Returns each brand's inks. The arrays are cached, so they can be passed to getColorIndex. */
export const getInksByBrandId = memoizeByReference(
  (catalog: Catalog): ReadonlyMap<string, readonly Marker[]> =>
    groupBy(catalog.inks, ink => ink.brandId),
);
