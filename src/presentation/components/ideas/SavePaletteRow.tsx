import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords';
import { useSavePalette } from '../../hooks/useSavePalette';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';
import { useDraftPrompt } from '../palettes/useDraftPrompt';

interface SavePaletteRowProps {
  name: string;
  markerIds: readonly string[];
}

/** Saves an idea's markers as a palette, or opens that palette when it is already saved. */
export function SavePaletteRow({ name, markerIds }: SavePaletteRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const savePalette = useSavePalette();
  const promptForDraft = useDraftPrompt();
  const savedPalette = [...useRecords('palettes').values()].find(
    palette =>
      palette.name === name &&
      palette.colors.map(({ markerId }) => markerId).join() === markerIds.join(),
  );

  async function openPalette(paletteId: string): Promise<void> {
    await promptForDraft(paletteId);
    navigation.navigate('PaletteEditor', { start: { kind: 'saved', paletteId } });
  }

  return savedPalette ? (
    <ListRow
      icon={BookmarkCheck}
      title={t('ideas.openSavedPalette')}
      onPress={() => openPalette(savedPalette.id)}
    />
  ) : (
    <ListRow
      icon={BookmarkPlus}
      title={t('ideas.savePalette')}
      trailing={null}
      onPress={() => savePalette({ name, source: 'idea', markerIds })}
    />
  );
}
