import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { applyScene } from '../../../domain/palettes/createPalette';
import { Chip } from '../common/Chip';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';
import { ColorStrip } from '../markers/ColorStrip';
import { getSceneTitle } from '../scenes/sceneText';
import { usePaletteContext } from './usePaletteContext';
import type { PaletteEditorState } from './usePaletteEditor';

interface SceneChipProps {
  editor: PaletteEditorState;
}

/** Switches to another scene of the same category. Renders nothing for other palettes. */
export function SceneChip({ editor: { palette, applyEdit } }: SceneChipProps): ReactElement | null {
  const { t } = useTranslation();
  const context = usePaletteContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const currentScene = context.scenes.find(({ id }) => id === palette.sceneId);
  if (!currentScene) {
    return null;
  }
  const relatedScenes = context.scenes.filter(
    scene => scene.category === currentScene.category && scene !== currentScene,
  );

  function selectScene(sceneId: string): void {
    setIsSheetOpen(false);
    applyEdit(applyScene(palette, sceneId, context));
  }

  return (
    <>
      <Chip
        kind="menu"
        isSelected
        label={t('palettes.sources.scene')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('palettes.editor.relatedScenes')} onClose={() => setIsSheetOpen(false)}>
          <ScrollContent>
            <RowGroup>
              {relatedScenes.map(({ id, targets }) => (
                <ListRow
                  key={id}
                  title={getSceneTitle(t, id)}
                  leading={
                    <ColorStrip colors={targets} width={96} height={32} borderRadius="small" />
                  }
                  trailing={null}
                  onPress={() => selectScene(id)}
                />
              ))}
            </RowGroup>
          </ScrollContent>
        </Sheet>
      )}
    </>
  );
}
