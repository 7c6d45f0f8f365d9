import { containsEveryWord } from '../common/wordSearch';
import type { Brand, Catalog, Series } from '../entities/catalog';
import { createNameKey, splitBrandWords } from './nameWords';

export interface BrandMatch {
  brand: Brand;
  /** Set when the query matches through a series name. */
  series?: Series;
}

/** Returns the bundled brands whose name, or name and series name, contain every word of `query`. */
export function searchBrands(catalog: Catalog, query: string): BrandMatch[] {
  // Artists write a brand in the plural, as in "Copics".
  const words = splitBrandWords(query).map(word => word.replace(/(?<=\w{4})s$/, ''));
  return catalog.brands
    .filter(brand => brand.seriesIds.length > 0)
    .flatMap((brand): BrandMatch[] => {
      const brandKey = createNameKey(brand.name);
      if (containsEveryWord(brandKey, words)) {
        return [{ brand }];
      }
      const series = catalog.series.find(
        ({ brandId, name }) =>
          brandId === brand.id && containsEveryWord(`${brandKey} ${createNameKey(name)}`, words),
      );
      return series ? [{ brand, series }] : [];
    });
}
