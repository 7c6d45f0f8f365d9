import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { searchPalettes, sortPalettes } from '../../../domain/palettes/searchPalettes';
import { useCatalog } from '../../hooks/useCollection';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecords } from '../../hooks/useRecords';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { NoResultsState } from '../common/NoResultsState';
import { SearchField } from '../common/SearchField';
import { Section } from '../common/Section';
import { VirtualList } from '../common/VirtualList';
import { NoPalettesState } from './NoPalettesState';
import { PaletteCard } from './PaletteCard';

interface PaletteListProps {
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  selectedPaletteId?: string;
  onSelect: (palette: Palette) => void;
}

const MIN_SEARCHABLE_COUNT = 6;

/** The drafts that have never been saved, then the saved palettes. */
export function PaletteList({
  header,
  selectedPaletteId,
  onSelect,
}: PaletteListProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const catalog = useCatalog();
  const palettesById = useRecords('palettes');
  const draftsById = useRecords('paletteDrafts');
  const [query, setQuery] = useState('');

  const palettes = useMemo(
    () => [
      ...sortPalettes(draftsById.values()).filter(({ id }) => !palettesById.has(id)),
      ...sortPalettes(palettesById.values()),
    ],
    [draftsById, palettesById],
  );
  const results = useMemo(
    () => (query ? searchPalettes(palettes, query, catalog) : palettes),
    [palettes, query, catalog],
  );

  const listHeader = (
    <Box paddingTop="xs" paddingBottom="m" gap="l">
      {header}
      {palettes.length > 0 && (
        <Section title={t('palettes.list.title')} detail={formatNumber(results.length)}>
          {(palettes.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
            <SearchField
              placeholder={t('palettes.list.searchPlaceholder')}
              query={query}
              onChangeQuery={setQuery}
            />
          )}
        </Section>
      )}
    </Box>
  );
  const noResults = (
    <NoResultsState message={t('palettes.list.noResults')}>
      <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
    </NoResultsState>
  );

  return (
    <VirtualList
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item: palette }) => (
        <PaletteCard
          palette={palette}
          hasDraft={draftsById.has(palette.id)}
          isSelected={palette.id === selectedPaletteId}
          onPress={onSelect}
        />
      )}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={palettes.length > 0 ? noResults : <NoPalettesState />}
    />
  );
}
