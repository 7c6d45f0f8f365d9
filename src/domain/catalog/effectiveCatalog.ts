import { indexBy } from '../common/groupBy';
import { normalizeText } from '../common/text';
import type { Brand, Catalog } from '../entities/catalog';
import type { CustomMarker } from '../entities/customMarker';
import { CUSTOM_SERIES_ID, type Marker } from '../entities/marker';
import type { MeasuredColor } from '../entities/measuredColor';
import { createMarkerColor, isGreyColor } from './colorFamily';
import { createCatalog } from './createCatalog';

export function convertCustomMarker({ id, code, name, hex }: CustomMarker, brand: Brand): Marker {
  const isGrey = isGreyColor(hex);
  return {
    id,
    inkId: id,
    brandId: brand.id,
    brandName: brand.name,
    seriesId: CUSTOM_SERIES_ID,
    seriesName: '',
    code,
    name,
    aliases: [],
    kind: 'color',
    isGrey,
    catalogHex: hex,
    isMeasured: false,
    ...createMarkerColor(hex, isGrey, 'color'),
  };
}

function applyMeasurement(marker: Marker, measuredColor: MeasuredColor | undefined): Marker {
  return measuredColor
    ? {
        ...marker,
        ...createMarkerColor(measuredColor.hex, marker.isGrey, marker.kind),
        isMeasured: true,
      }
    : marker;
}

/**
 * Returns the catalog as this user sees it: with their custom markers, and with their measured
 * colours in place of the bundled ones. A custom marker joins the brand of the same name.
 */
export function createEffectiveCatalog(
  bundledCatalog: Catalog,
  customMarkers: readonly CustomMarker[],
  measuredColors: readonly MeasuredColor[],
): Catalog {
  if (customMarkers.length === 0 && measuredColors.length === 0) {
    return bundledCatalog;
  }
  const brandsByName = indexBy(bundledCatalog.brands, brand => normalizeText(brand.name));
  const markers = [...bundledCatalog.markers];
  for (const customMarker of customMarkers) {
    const brandKey = normalizeText(customMarker.brandName);
    const brand = brandsByName.get(brandKey) ?? {
      id: `custom-${brandKey}`,
      name: customMarker.brandName,
      seriesIds: [],
    };
    brandsByName.set(brandKey, brand);
    markers.push(convertCustomMarker(customMarker, brand));
  }
  const measuredColorsByInkId = indexBy(measuredColors, ({ inkId }) => inkId);
  return createCatalog({
    ...bundledCatalog,
    brands: [...brandsByName.values()],
    markers: markers.map(marker =>
      applyMeasurement(marker, measuredColorsByInkId.get(marker.inkId)),
    ),
  });
}
