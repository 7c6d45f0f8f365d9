import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VISION_DEFICIENCIES, type VisionMode } from '../../../domain/color/vision';
import { isResizable } from '../../../domain/palettes/resizePalette';
import { Chip } from '../common/Chip';
import { OptionChip } from '../common/OptionChip';
import { ColorCountChip } from './ColorCountChip';
import { SceneChip } from './SceneChip';
import { SchemeChip } from './SchemeChip';
import type { PaletteEditorState } from './usePaletteEditor';

interface EditorChipsProps {
  editor: PaletteEditorState;
  visionMode: VisionMode;
  onChangeVisionMode: (visionMode: VisionMode) => void;
}

const VISION_OPTIONS = ['normal', ...VISION_DEFICIENCIES] as const;

export function EditorChips({
  editor,
  visionMode,
  onChangeVisionMode,
}: EditorChipsProps): ReactElement {
  const { t } = useTranslation();
  const deficiency = VISION_DEFICIENCIES.find(value => value === visionMode);
  return (
    <>
      <SchemeChip editor={editor} />
      <SceneChip editor={editor} />
      {isResizable(editor.palette) && <ColorCountChip editor={editor} />}
      <Chip
        kind="checkbox"
        label={t('palettes.editor.greyView')}
        isSelected={visionMode === 'grey'}
        onPress={() => onChangeVisionMode(visionMode === 'grey' ? 'normal' : 'grey')}
      />
      <OptionChip<VisionMode>
        label={deficiency ? t(`palettes.vision.${deficiency}.name`) : t('palettes.vision.chip')}
        isSelected={deficiency !== undefined}
        title={t('palettes.vision.title')}
        options={VISION_OPTIONS.map(value => ({
          value,
          label: t(`palettes.vision.${value}.name`),
          description: t(`palettes.vision.${value}.description`),
        }))}
        selectedValue={deficiency ?? 'normal'}
        onSelect={onChangeVisionMode}
      />
    </>
  );
}
