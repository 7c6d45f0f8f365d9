import type { Marker } from './marker';

export interface Brand {
  id: string;
  name: string;
  /** Empty for a brand that exists only through custom markers. */
  seriesIds: readonly string[];
}

export interface Series {
  id: string;
  brandId: string;
  name: string;
  setIds: readonly string[];
  markerIds: readonly string[];
}

export interface MarkerSet {
  /** Stored in OwnedMarker.sourceIds, so it never changes. */
  id: string;
  seriesId: string;
  name: string;
  markerIds: readonly string[];
}

export interface CatalogTables {
  brands: readonly Brand[];
  series: readonly Series[];
  sets: readonly MarkerSet[];
  markers: readonly Marker[];
}

export interface Catalog extends CatalogTables {
  /** The first marker of each ink, blenders included. */
  inks: readonly Marker[];
  brandsById: ReadonlyMap<string, Brand>;
  seriesById: ReadonlyMap<string, Series>;
  markersById: ReadonlyMap<string, Marker>;
  markersByInkId: ReadonlyMap<string, readonly Marker[]>;
}
