import type { Catalog } from '../entities/catalog';
import { CUSTOM_SERIES_ID, type Marker } from '../entities/marker';
import { createMarkerColor } from './colorFamily';

const UNKNOWN_BRAND_ID = 'unknown';
const PLACEHOLDER_HEX = '#FFFFFF';

/** The kind 'blender' keeps an unknown marker out of every colour comparison. */
function createUnknownMarker(markerId: string): Marker {
  const [seriesId, code = markerId] = markerId.split(':');
  return {
    id: markerId,
    inkId: markerId,
    brandId: UNKNOWN_BRAND_ID,
    brandName: '',
    seriesId: UNKNOWN_BRAND_ID,
    seriesName: '',
    code: seriesId === CUSTOM_SERIES_ID ? '?' : code,
    name: '',
    aliases: [],
    kind: 'blender',
    isGrey: false,
    catalogHex: PLACEHOLDER_HEX,
    isMeasured: false,
    ...createMarkerColor(PLACEHOLDER_HEX, false, 'blender'),
  };
}

/** Returns the marker for a stored id, or a colourless placeholder when the catalog lacks that id. */
export function resolveMarker(catalog: Catalog, markerId: string): Marker {
  return catalog.markersById.get(markerId) ?? createUnknownMarker(markerId);
}

export function resolveMarkers(catalog: Catalog, markerIds: readonly string[]): Marker[] {
  return markerIds.map(markerId => resolveMarker(catalog, markerId));
}

export function isUnknownMarker(marker: Marker): boolean {
  return marker.brandId === UNKNOWN_BRAND_ID;
}
