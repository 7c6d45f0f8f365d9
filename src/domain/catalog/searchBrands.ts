import { normalizeText } from '../common/text';
import type { Brand, Catalog, Series } from '../entities/catalog';

export interface BrandMatch {
  brand: Brand;
  /** Set when the query matches through a series name. */
  series?: Series;
}

/** Drops punctuation, so that "graphit" finds Graph'it and "winsor newton" finds Winsor & Newton. */
function normalizeBrandText(text: string): string {
  return normalizeText(text).replace(/['’&.-]/g, '');
}

/** Returns the bundled brands whose name, or name and series name, contain every word of `query`. */
export function searchBrands(catalog: Catalog, query: string): BrandMatch[] {
  const words = normalizeBrandText(query).split(/\s+/);

  function containsEveryWord(text: string): boolean {
    return words.every(word => normalizeBrandText(text).includes(word));
  }

  return catalog.brands
    .filter(brand => brand.seriesIds.length > 0)
    .flatMap((brand): BrandMatch[] => {
      if (containsEveryWord(brand.name)) {
        return [{ brand }];
      }
      const series = catalog.series.find(
        ({ brandId, name }) => brandId === brand.id && containsEveryWord(`${brand.name} ${name}`),
      );
      return series ? [{ brand, series }] : [];
    });
}
