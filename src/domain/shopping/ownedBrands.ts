import type { Collection } from '../collection/collection';
import { groupBy } from '../common/groupBy';
import { memoizeByReference } from '../common/memoize';
import type { Brand, Catalog } from '../entities/catalog';
import type { Marker } from '../entities/marker';

const getOwnedMarkerGroups = memoizeByReference(({ markers }: Collection) => ({
  markersByBrandId: groupBy(markers, marker => marker.brandId),
  markersBySeriesId: groupBy(markers, marker => marker.seriesId),
}));

function countOwnedInBrand(collection: Collection, brandId: string): number {
  return getOwnedMarkerGroups(collection).markersByBrandId.get(brandId)?.length ?? 0;
}

function countOwnedInSeries(collection: Collection, seriesId: string): number {
  return getOwnedMarkerGroups(collection).markersBySeriesId.get(seriesId)?.length ?? 0;
}

/** Returns a copy sorted by descending count. Items with equal counts keep their order. */
function sortByCount<Item>(items: readonly Item[], getCount: (item: Item) => number): Item[] {
  return [...items].sort((first, second) => getCount(second) - getCount(first));
}

/** Puts the markers of the brand that the user owns most of first. */
export function sortByOwnedBrand(markers: readonly Marker[], collection: Collection): Marker[] {
  return sortByCount(markers, ({ brandId }) => countOwnedInBrand(collection, brandId));
}

/** Puts the markers or sets of the series that the user owns most of first. */
export function sortByOwnedSeries<Item extends { seriesId: string }>(
  items: readonly Item[],
  collection: Collection,
): Item[] {
  return sortByCount(items, ({ seriesId }) => countOwnedInSeries(collection, seriesId));
}

/** Returns the bundled brands, the one that the user owns most of first. */
export function listBrandsByOwnedCount(catalog: Catalog, collection: Collection): Brand[] {
  const bundledBrands = catalog.brands.filter(brand => brand.seriesIds.length > 0);
  return sortByCount(bundledBrands, ({ id }) => countOwnedInBrand(collection, id));
}

/** Returns the user's own marker of `ink`, otherwise `ink` in the series that they own most of. */
export function preferOwnedSeries(catalog: Catalog, collection: Collection, ink: Marker): Marker {
  const inkMarkers = catalog.markersByInkId.get(ink.inkId) ?? [ink];
  return (
    collection.ownedInksById.get(ink.inkId)?.marker ?? sortByOwnedSeries(inkMarkers, collection)[0]
  );
}
