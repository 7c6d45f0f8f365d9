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
import { TileGrid } from '../common/TileGrid';
import { NoPalettesState } from './NoPalettesState';
import { PaletteCard } from './PaletteCard';
import { PaletteNameSheet } from './PaletteNameSheet';
import { usePaletteActions } from './usePaletteActions';

interface PaletteListProps {
  /** Scrolls with the list, above the search field. */
  header: ReactNode;
  selectedPaletteId?: string;
  onSelect: (palette: Palette) => void;
}

const MIN_SEARCHABLE_COUNT = 6;
/** Gives two columns on a landscape phone. */
const MIN_CARD_WIDTH = 300;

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
  const { renamePalette } = usePaletteActions();
  // The rename sheet must outlive its card, which the keyboard or a rotation can recycle.
  const [renamedPalette, setRenamedPalette] = useState<Palette>();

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
  const emptyState =
    palettes.length === 0 ? (
      <NoPalettesState />
    ) : (
      <NoResultsState message={t('palettes.list.noResults')}>
        <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
      </NoResultsState>
    );

  return (
    <>
      <TileGrid
        sections={[{ items: results }]}
        minTileWidth={MIN_CARD_WIDTH}
        header={listHeader}
        footer={results.length === 0 ? emptyState : undefined}
        renderTile={palette => (
          <PaletteCard
            palette={palette}
            hasDraft={draftsById.has(palette.id)}
            isSelected={palette.id === selectedPaletteId}
            onPress={onSelect}
            onRename={setRenamedPalette}
          />
        )}
      />
      {renamedPalette && (
        <PaletteNameSheet
          title={t('palettes.rename')}
          initialName={renamedPalette.name}
          onSubmit={name => renamePalette(renamedPalette.id, name)}
          onClose={() => setRenamedPalette(undefined)}
        />
      )}
    </>
  );
}
