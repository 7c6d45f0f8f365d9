import { createMarkerColor } from '../../domain/catalog/colorFamily';
import { createCatalog } from '../../domain/catalog/createCatalog';
import { groupBy } from '../../domain/common/groupBy';
import { memoizeLastCall } from '../../domain/common/memoize';
import type { Catalog, MarkerSet, Series } from '../../domain/entities/catalog';
import type { Marker, MarkerColor, MarkerKind } from '../../domain/entities/marker';
import { BRAND_FILES, type BrandFile, type SeriesDefinition } from './brandFiles';

/** The properties that the markers of one ink share across series. */
interface Ink extends Pick<Marker, 'inkId' | 'name' | 'kind' | 'isGrey'> {
  color: MarkerColor;
}

const NO_ALIASES: readonly string[] = [];

function createInksByCode(brand: BrandFile): Map<string, Ink> {
  const inksByCode = new Map<string, Ink>();
  for (const definition of brand.inks) {
    const { code, name, hex, isGrey = false } = definition;
    const kind = (definition.kind ?? 'color') as MarkerKind;
    inksByCode.set(code, {
      inkId: `${brand.id}:${code}`,
      name,
      kind,
      isGrey,
      color: createMarkerColor(hex, isGrey, kind),
    });
  }
  return inksByCode;
}

function createMarkers(
  brand: BrandFile,
  series: SeriesDefinition,
  inksByCode: Map<string, Ink>,
): Marker[] {
  const aliasesByCode = groupBy(series.aliases, ({ code }) => code);
  return series.codes.map(code => {
    const ink = inksByCode.get(code);
    if (!ink) {
      throw new Error(
        `Series ${series.id} lists code ${code}, which is not in the inks of ${brand.id}`,
      );
    }
    return {
      id: `${series.id}:${code}`,
      inkId: ink.inkId,
      brandId: brand.id,
      brandName: brand.name,
      seriesId: series.id,
      seriesName: series.name,
      code,
      name: ink.name,
      aliases: aliasesByCode.get(code)?.map(({ alias }) => alias) ?? NO_ALIASES,
      kind: ink.kind,
      isGrey: ink.isGrey,
      catalogHex: ink.color.hex,
      isMeasured: false,
      hex: ink.color.hex,
      lab: ink.color.lab,
      lch: ink.color.lch,
      family: ink.color.family,
    };
  });
}

/** Builds the bundled catalog, deriving Lab and the family of each ink from its hex value. */
export function loadCatalog(): Catalog {
  const series: Series[] = [];
  const sets: MarkerSet[] = [];
  const markers: Marker[] = [];
  for (const brand of BRAND_FILES) {
    const inksByCode = createInksByCode(brand);
    for (const definition of brand.series) {
      const seriesId = definition.id;
      const seriesMarkers = createMarkers(brand, definition, inksByCode);
      markers.push(...seriesMarkers);
      series.push({
        id: seriesId,
        brandId: brand.id,
        name: definition.name,
        setIds: definition.sets.map(set => set.id),
        markerIds: seriesMarkers.map(marker => marker.id),
      });
      for (const { id, name, codes } of definition.sets) {
        sets.push({ id, seriesId, name, markerIds: codes.map(code => `${seriesId}:${code}`) });
      }
    }
  }
  const brands = BRAND_FILES.map(brand => ({
    id: brand.id,
    name: brand.name,
    seriesIds: brand.series.map(({ id }) => id),
  }));
  return createCatalog({ brands, series, sets, markers });
}

/** Like loadCatalog, built once per process. */
export const getBundledCatalog: () => Catalog = memoizeLastCall(loadCatalog);
