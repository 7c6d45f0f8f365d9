import { splitBrandWords } from '../catalog/nameWords';
import { memoizeByReference } from '../common/memoize';
import type { Brand, Catalog } from '../entities/catalog';

/** Makers outside the catalog use these too, so they never identify a brand. */
const GENERIC_WORDS = new Set(
  '168 artists brush chisel classic dual fine le sketch studio tip touch twin wide'.split(' '),
);

/** The words of one brand's names and ids. */
interface BrandVocabulary {
  brand: Brand;
  brandWords: string[];
  series: { seriesId: string; nameWords: string[]; idWords: string[] }[];
  allWords: Set<string>;
}

const getVocabularies = memoizeByReference((catalog: Catalog): BrandVocabulary[] =>
  catalog.brands
    .filter(brand => brand.seriesIds.length > 0)
    .map(brand => {
      const brandWords = [...splitBrandWords(brand.name), brand.id, `${brand.id}s`];
      const series = catalog.series
        .filter(({ brandId }) => brandId === brand.id)
        .map(({ id, name }) => ({
          seriesId: id,
          nameWords: splitBrandWords(name),
          idWords: splitBrandWords(id),
        }));
      const seriesWords = series.flatMap(({ nameWords }) => nameWords);
      return { brand, brandWords, series, allWords: new Set([...brandWords, ...seriesWords]) };
    }),
);

/** Prefers the longest name that `words` contain, then the only name that contains all of `words`. */
function findSeriesId({ series }: BrandVocabulary, words: string[]): string | undefined {
  const [namedSeries] = series
    .filter(({ nameWords }) => nameWords.every(word => words.includes(word)))
    .sort((first, second) => second.nameWords.length - first.nameWords.length);
  if (namedSeries) {
    return namedSeries.seriesId;
  }
  const partlyNamedSeries = series.filter(({ nameWords, idWords }) =>
    words.every(word => nameWords.includes(word) || idWords.includes(word)),
  );
  return partlyNamedSeries.length === 1 ? partlyNamedSeries[0].seriesId : undefined;
}

export interface SeriesLabel {
  brand: Brand;
  seriesId?: string;
  /** True when the label has words beyond the brand that name none of its series. */
  hasUnknownSeries: boolean;
}

/**
 * Reads a brand, a series or both, such as "copic", "Promarker" or "Copic Ciao".
 * Returns undefined unless `label` identifies exactly one bundled brand.
 */
export function parseSeriesLabel(catalog: Catalog, label: string): SeriesLabel | undefined {
  const words = splitBrandWords(label);
  const vocabularies = getVocabularies(catalog).filter(({ allWords }) =>
    words.some(word => allWords.has(word) && !GENERIC_WORDS.has(word)),
  );
  if (vocabularies.length !== 1) {
    return undefined;
  }
  const [vocabulary] = vocabularies;
  const { brand, brandWords } = vocabulary;
  const seriesWords = words.filter(word => !brandWords.includes(word));
  if (seriesWords.length === 0) {
    return { brand, hasUnknownSeries: false };
  }
  const seriesId = findSeriesId(vocabulary, seriesWords);
  return { brand, seriesId, hasUnknownSeries: seriesId === undefined };
}

/** True when `text` has only words that occur in the names of bundled brands and series. */
export function isSeriesLabelText(catalog: Catalog, text: string): boolean {
  const vocabularies = getVocabularies(catalog);
  return splitBrandWords(text).every(word =>
    vocabularies.some(({ allWords }) => allWords.has(word)),
  );
}

/** True when `text` is the name of a bundled series, with or without its brand. */
export function isSeriesName(catalog: Catalog, text: string): boolean {
  const words = splitBrandWords(text);
  return getVocabularies(catalog).some(({ brandWords, series }) => {
    const name = words.filter(word => !brandWords.includes(word)).join(' ');
    return name !== '' && series.some(({ nameWords }) => nameWords.join(' ') === name);
  });
}
