import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { listMarkers } from '../../../domain/palettes/paletteColors';
import { searchPalettes, sortPalettes } from '../../../domain/palettes/searchPalettes';
import { useCatalog } from '../../hooks/useCollection';
import { useRecords } from '../../hooks/useRecords';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { NoResultsState } from '../common/NoResultsState';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { ColorStrip } from '../markers/ColorStrip';

interface SavedPaletteListProps {
  onSelect: (palette: Palette) => void;
}

export function SavedPaletteList({ onSelect }: SavedPaletteListProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const palettesById = useRecords('palettes');
  const [query, setQuery] = useState('');
  const palettes = useMemo(() => sortPalettes(palettesById.values()), [palettesById]);

  function renderPalette({ item: palette }: { item: Palette }): ReactElement {
    return (
      <Card marginBottom="s">
        <ListRow
          title={palette.name}
          subtitle={t('markers.markerCount', { count: palette.colors.length })}
          leading={
            <ColorStrip colors={listMarkers(catalog, palette.colors)} width={96} height={44} />
          }
          trailing={<Icon icon={Plus} size={20} color="accentText" />}
          onPress={() => onSelect(palette)}
        />
      </Card>
    );
  }

  return (
    <>
      <Box paddingHorizontal="l" paddingBottom="m">
        <SearchField
          placeholder={t('palettes.list.searchPlaceholder')}
          query={query}
          onChangeQuery={setQuery}
        />
      </Box>
      <VirtualList
        data={searchPalettes(palettes, query, catalog)}
        keyExtractor={({ id }) => id}
        renderItem={renderPalette}
        scrollResetKey={query}
        ListEmptyComponent={
          <NoResultsState message={t('palettes.list.noResults')}>
            <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
          </NoResultsState>
        }
      />
    </>
  );
}
