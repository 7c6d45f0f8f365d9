import { useDeferredValue, useMemo, useState } from 'react';
import { type ParsedCollection, parseCollectionText } from '../../../data/formats/collectionImport';
import type { ImportOptions } from '../../../domain/collection/matchImportRows';
import { rankSeriesIds } from '../../../domain/collection/seriesRanking';
import { useCatalog } from '../../hooks/useCollection';
import { useSession } from '../../store/contexts';

interface ParsedCollectionState {
  /** Undefined until `text` has been parsed once. */
  parsedCollection?: ParsedCollection;
  /** True while parsedCollection does not reflect `options` yet. */
  isParsing: boolean;
  options: ImportOptions;
  setOptions: (options: ImportOptions) => void;
}

/** Parses in a deferred render, so that a loading state is on screen while a long text is read. */
export function useParsedCollection(text: string): ParsedCollectionState {
  const { getCollection } = useSession();
  const catalog = useCatalog();
  const [options, setOptions] = useState<ImportOptions>(() => ({
    preferredSeriesIds: rankSeriesIds(getCollection().markers.map(marker => marker.seriesId)),
  }));
  const deferredOptions = useDeferredValue<ImportOptions | null>(options, null);
  const parsedCollection = useMemo(
    () => (deferredOptions ? parseCollectionText(text, catalog, deferredOptions) : undefined),
    [text, catalog, deferredOptions],
  );
  return { parsedCollection, isParsing: deferredOptions !== options, options, setOptions };
}
