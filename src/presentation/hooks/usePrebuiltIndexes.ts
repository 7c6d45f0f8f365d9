import { useEffect } from 'react';
import { getInksByBrandId } from '../../domain/catalog/brandInks';
import { getCodeIndex } from '../../domain/catalog/codeLookup';
import { getWordIndex } from '../../domain/catalog/nameLookup';
import { getColorIndex } from '../../domain/matching/colorIndex';
import { useCatalog } from './useCollection';

/** Each index takes about a frame, so they are built apart. */
const BUILD_INTERVAL_MS = 150;

/** Builds the catalog's cached indexes after launch, so that the first search or match does not wait. */
export function usePrebuiltIndexes(): void {
  const catalog = useCatalog();
  useEffect(() => {
    const builders = [
      () => getCodeIndex(catalog),
      () => getWordIndex(catalog),
      () => getColorIndex(catalog.inks),
      () => getInksByBrandId(catalog).forEach(inks => getColorIndex(inks)),
    ];
    const timeoutIds = builders.map((buildIndex, index) =>
      setTimeout(buildIndex, (index + 1) * BUILD_INTERVAL_MS),
    );
    return () => timeoutIds.forEach(timeoutId => clearTimeout(timeoutId));
  }, [catalog]);
}
