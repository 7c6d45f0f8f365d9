import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import type { Palette } from '../../../domain/entities/palette';
import { useCatalog } from '../../hooks/useCollection';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { VirtualList } from '../common/VirtualList';
import { ColorStrip } from '../markers/ColorStrip';

interface SavedPaletteSheetProps {
  onSelect: (palette: Palette) => void;
  onClose: () => void;
}

/** Lists the saved palettes, newest first. It closes on selection. */
export function SavedPaletteSheet({ onSelect, onClose }: SavedPaletteSheetProps): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const palettesById = useRecords('palettes');
  const palettes = useMemo(
    () =>
      [...palettesById.values()].sort((first, second) =>
        first.createdAt < second.createdAt ? 1 : -1,
      ),
    [palettesById],
  );

  function renderPalette({ item: palette }: { item: Palette }): ReactElement {
    const markers = palette.colors.map(({ markerId }) => resolveMarker(catalog, markerId));
    return (
      <Card marginBottom="s">
        <ListRow
          title={palette.name}
          subtitle={t('markers.markerCount', { count: markers.length })}
          leading={<ColorStrip colors={markers} width={96} height={44} />}
          trailing={<Icon icon={Plus} size={20} color="accentText" />}
          onPress={() => {
            onClose();
            onSelect(palette);
          }}
        />
      </Card>
    );
  }

  return (
    <Sheet title={t('diary.palettes.open')} onClose={onClose} isFullHeight={palettes.length > 0}>
      {palettes.length > 0 ? (
        <VirtualList data={palettes} keyExtractor={({ id }) => id} renderItem={renderPalette} />
      ) : (
        <ScrollContent>
          <EmptyState
            title={t('diary.palettes.emptyTitle')}
            message={t('diary.palettes.emptyMessage')}
          >
            <Button label={t('diary.palettes.backToEntry')} onPress={onClose} />
          </EmptyState>
        </ScrollContent>
      )}
    </Sheet>
  );
}
