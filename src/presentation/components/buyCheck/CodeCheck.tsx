import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Marker } from '../../../domain/entities/marker';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { findInksByCode } from '../../../domain/shopping/buyCheck';
import { preferOwnedSeries } from '../../../domain/shopping/ownedBrands';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useMarkerSearch } from '../../hooks/useMarkerSearch';
import { Chip } from '../common/Chip';
import { GroupedList } from '../common/GroupedList';
import { NoResultsState } from '../common/NoResultsState';
import { ScrollContent } from '../common/ScrollContent';
import { MarkerRow } from '../markers/MarkerRow';
import { PhotoSourceButtons } from '../photos/PhotoSourceButtons';
import { MarkerCheck } from './MarkerCheck';

interface CodeCheckProps {
  /** Not blank. */
  query: string;
  onScan: (source: PhotoSource) => void;
  onCheckAnother: () => void;
}

/** Shows the verdict when one ink has the code `query`, and otherwise the markers to choose from. */
export function CodeCheck({ query, onScan, onCheckAnother }: CodeCheckProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const collection = useCollection();
  const [choice, setChoice] = useState<{ query: string; inkId: string }>();
  const searchResults = useMarkerSearch(catalog.inks, query);
  const { inks, isExactCode } = useMemo(() => {
    const codeInks = findInksByCode(catalog, collection, query);
    return codeInks.length > 0
      ? { inks: codeInks, isExactCode: true }
      : { inks: searchResults?.map(({ marker }) => marker) ?? [], isExactCode: false };
  }, [catalog, collection, query, searchResults]);
  const chosenInk =
    choice?.query === query ? inks.find(ink => ink.inkId === choice.inkId) : undefined;
  const checkedInk = isExactCode && inks.length === 1 ? inks[0] : chosenInk;

  function chooseInk({ inkId }: Marker): void {
    Keyboard.dismiss();
    setChoice({ query, inkId });
  }

  if (checkedInk) {
    const brandChip = chosenInk && (
      <Chip
        kind="menu"
        isSelected
        label={chosenInk.brandName}
        onPress={() => setChoice(undefined)}
      />
    );
    return (
      <MarkerCheck
        key={checkedInk.inkId}
        ink={checkedInk}
        brandChip={brandChip}
        onCheckAnother={onCheckAnother}
      />
    );
  }
  // searchResults is deferred, and undefined for one render after the first character.
  if (searchResults && inks.length === 0) {
    return (
      <ScrollContent>
        <NoResultsState message={t('buyCheck.unknownCode')}>
          <PhotoSourceButtons onSelect={onScan} />
        </NoResultsState>
      </ScrollContent>
    );
  }
  return (
    <GroupedList
      sections={[
        { title: t(isExactCode ? 'buyCheck.whichBrand' : 'buyCheck.whichMarker'), items: inks },
      ]}
      scrollResetKey={query}
      renderRow={ink => (
        <MarkerRow
          marker={preferOwnedSeries(catalog, collection, ink)}
          note={
            ink.aliases.length > 0
              ? t('markers.oldCode', { code: ink.aliases.join(', ') })
              : undefined
          }
          hasOwnedLabel
          onPress={chooseInk}
        />
      )}
    />
  );
}
