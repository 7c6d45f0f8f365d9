import Pencil from 'lucide-react-native/icons/pencil';
import ShareIcon from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VisionMode } from '../../../domain/color/vision';
import type { Palette } from '../../../domain/entities/palette';
import { useCatalog } from '../../hooks/useCollection';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { AiSuggestionChip } from '../ai/AiSuggestionChip';
import { AiSuggestionSheet } from '../ai/AiSuggestionSheet';
import { useAiSuggestion } from '../ai/useAiSuggestion';
import { Box } from '../common/Box';
import { ChipGroup } from '../common/ChipGroup';
import { ChipRow } from '../common/ChipRow';
import { IconButton } from '../common/IconButton';
import { MenuButton } from '../common/MenuButton';
import { ScrollContent } from '../common/ScrollContent';
import { StackScreen } from '../common/StackScreen';
import { ColorBands } from './ColorBands';
import { EditorChips } from './EditorChips';
import { EditorFooter } from './EditorFooter';
import { EditorNotice } from './EditorNotice';
import { getPaletteName } from './paletteLabels';
import { PaletteNameSheet } from './PaletteNameSheet';
import { usePaletteActions } from './usePaletteActions';
import { usePaletteEditor } from './usePaletteEditor';
import { useShareActions } from './useShareActions';

interface PaletteEditorProps {
  /** It comes from useEditedPalette. */
  palette: Palette;
}

const SIDE_PANEL_WIDTH = 330;

export function PaletteEditor({ palette }: PaletteEditorProps): ReactElement {
  const { t } = useTranslation();
  const editor = usePaletteEditor(palette);
  const aiSuggestion = useAiSuggestion(editor);
  const name = getPaletteName(t, palette, useCatalog());
  const shareActions = useShareActions({ ...palette, name });
  const { renamePalette } = usePaletteActions();
  const [visionMode, setVisionMode] = useState<VisionMode>('normal');
  const [nameAction, setNameAction] = useState<'save' | 'rename'>();
  const hasSidePanel = useIsPhoneLandscape();

  const actions = (
    <>
      <IconButton
        icon={Undo2}
        label={t('palettes.editor.undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <MenuButton
        icon={ShareIcon}
        label={t('palettes.editor.shareOrRename')}
        title={name}
        actions={[
          ...shareActions,
          { icon: Pencil, label: t('palettes.rename'), onPress: () => setNameAction('rename') },
        ]}
      />
    </>
  );
  const chips = (
    <>
      <AiSuggestionChip suggestion={aiSuggestion} />
      <EditorChips editor={editor} visionMode={visionMode} onChangeVisionMode={setVisionMode} />
    </>
  );
  const footer = (
    <EditorFooter
      editor={editor}
      onSave={() => (editor.isNew ? setNameAction('save') : editor.savePalette(name))}
    />
  );

  return (
    <StackScreen title={name} actions={actions} isFullWidth={hasSidePanel}>
      <Box flex={1} flexDirection={hasSidePanel ? 'row' : 'column'}>
        <Box flex={1}>
          <ScrollContent gap="s" paddingBottom="none">
            {!hasSidePanel && <EditorNotice editor={editor} />}
            <ColorBands editor={editor} visionMode={visionMode} />
          </ScrollContent>
        </Box>
        {hasSidePanel ? (
          <Box width={SIDE_PANEL_WIDTH} maxWidth="50%">
            <ScrollContent gap="s">
              <ChipGroup>{chips}</ChipGroup>
              <EditorNotice editor={editor} />
            </ScrollContent>
            {footer}
          </Box>
        ) : (
          <>
            <ChipRow>{chips}</ChipRow>
            {footer}
          </>
        )}
      </Box>
      <AiSuggestionSheet suggestion={aiSuggestion} />
      {nameAction && (
        <PaletteNameSheet
          title={t(`palettes.${nameAction}`)}
          initialName={name}
          onSubmit={newName =>
            nameAction === 'save' ? editor.savePalette(newName) : renamePalette(palette.id, newName)
          }
          onClose={() => setNameAction(undefined)}
        />
      )}
    </StackScreen>
  );
}
