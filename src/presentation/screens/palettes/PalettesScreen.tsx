import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { DetailPlaceholder } from '../../components/common/DetailPlaceholder';
import { IconButton } from '../../components/common/IconButton';
import { LoadingState } from '../../components/common/LoadingState';
import { PrivacyNote } from '../../components/common/PrivacyNote';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SplitView } from '../../components/common/SplitView';
import { TabScreen } from '../../components/common/TabScreen';
import { PaletteEditor } from '../../components/palettes/PaletteEditor';
import { PaletteList } from '../../components/palettes/PaletteList';
import { PaletteSourceButtons } from '../../components/palettes/PaletteSourceButtons';
import { useDraftPrompt } from '../../components/palettes/useDraftPrompt';
import { useEditedPalette } from '../../components/palettes/useEditedPalette';
import { usePhotoPalette } from '../../components/palettes/usePhotoPalette';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PalettesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
  const promptForDraft = useDraftPrompt();
  const { isBusy, startPhotoPalette } = usePhotoPalette();
  const [selectedPaletteId, setSelectedPaletteId] = useState<string>();
  const detailPalette = useEditedPalette(isTablet ? selectedPaletteId : undefined);

  async function openPalette({ id: paletteId }: Palette): Promise<void> {
    if (paletteId === detailPalette?.id || !(await promptForDraft(paletteId))) {
      return;
    }
    setSelectedPaletteId(paletteId);
    if (!isTablet) {
      navigation.navigate('PaletteEditor', { start: { kind: 'saved', paletteId } });
    }
  }

  const importButton = (
    <IconButton
      icon={ClipboardPaste}
      label={t('palettes.import.title')}
      onPress={() => navigation.navigate('PaletteImport')}
    />
  );
  const detail = detailPalette ? (
    <PaletteEditor key={detailPalette.id} palette={detailPalette} />
  ) : (
    <DetailPlaceholder
      title={t('palettes.list.noSelection.title')}
      message={t('palettes.list.noSelection.message')}
    />
  );

  return (
    <SplitView detail={detail}>
      <TabScreen title={t('app.tabs.palettes')} actions={importButton}>
        {isBusy ? (
          <ScrollContent>
            <LoadingState message={t('photos.reading')} />
            <PrivacyNote message={t('photos.notSaved')} />
          </ScrollContent>
        ) : (
          <PaletteList
            header={<PaletteSourceButtons onPickPhoto={startPhotoPalette} />}
            selectedPaletteId={detailPalette?.id}
            onSelect={openPalette}
          />
        )}
      </TabScreen>
    </SplitView>
  );
}
