import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import type { DiaryEntry } from '../../../domain/entities/diaryEntry';
import { useCatalog } from '../../hooks/useCollection';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { StackScreen } from '../common/StackScreen';
import { TileGrid } from '../common/TileGrid';
import { MarkerTile } from '../markers/MarkerTile';
import { DiaryEntrySummary } from './DiaryEntrySummary';
import { PhotoPager } from './PhotoPager';

interface DiaryEntryViewProps {
  entry: DiaryEntry;
  onDeleted?: () => void;
}

export function DiaryEntryView({ entry, onDeleted }: DiaryEntryViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  const catalog = useCatalog();
  const entryStore = useRecordStore('diaryEntries');
  const { showUndo } = useSnackbar();
  const { markerIds, photoNames } = entry;
  const markerSections = useMemo(
    () =>
      markerIds.length > 0
        ? [{ title: t('diary.markersUsed'), items: resolveMarkers(catalog, markerIds) }]
        : [],
    [t, catalog, markerIds],
  );

  function deleteEntry(): void {
    showUndo(t('diary.entry.deleted'), entryStore.deleteRecord(entry.id));
    onDeleted?.();
  }

  const header = (
    <Box paddingTop="xs" paddingBottom="m" gap="l">
      {photoNames.length > 0 && (
        <PhotoPager
          key={photoNames.join()}
          photoNames={photoNames}
          onOpenPhoto={initialIndex =>
            navigation.navigate('DiaryPhotos', { photoNames, initialIndex })
          }
        />
      )}
      <DiaryEntrySummary entry={entry} />
    </Box>
  );

  return (
    <StackScreen
      title={t('diary.entry.title')}
      actions={<IconButton icon={Trash} label={t('diary.entry.delete')} onPress={deleteEntry} />}
    >
      <TileGrid
        header={header}
        sections={markerSections}
        renderTile={marker => <MarkerTile marker={marker} onPress={openMarker} />}
      />
      <Footer>
        {markerIds.length > 0 && (
          <Button
            flex={1}
            variant="secondary"
            icon={Maximize}
            label={t('common.easel')}
            onPress={() => navigation.navigate('Easel', { markerIds })}
          />
        )}
        <Button
          flex={1}
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('DiaryEditor', { entryId: entry.id })}
        />
      </Footer>
    </StackScreen>
  );
}
