import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Info from 'lucide-react-native/icons/info';
import Replace from 'lucide-react-native/icons/replace';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import { moveColor, removeColor } from '../../../domain/palettes/editPalette';
import { useCatalog } from '../../hooks/useCollection';
import { useOpenMarker } from '../../navigation/useAppNavigation';
import { ActionSheet, type SheetAction } from '../common/ActionSheet';
import { describeMarker } from '../markers/markerText';
import type { PaletteEditorState } from './usePaletteEditor';

interface ColorActionSheetProps {
  editor: PaletteEditorState;
  colorIndex: number;
  onReplace: () => void;
  onClose: () => void;
}

export function ColorActionSheet({
  editor: { palette, applyEdit },
  colorIndex,
  onReplace,
  onClose,
}: ColorActionSheetProps): ReactElement {
  const { t } = useTranslation();
  const openMarker = useOpenMarker();
  const marker = resolveMarker(useCatalog(), palette.colors[colorIndex].markerId);
  const isBase = marker.id === palette.baseMarkerId;
  const colorCount = palette.colors.length;

  const actions: SheetAction[] = [
    {
      icon: Replace,
      label: t(isBase ? 'palettes.picker.changeBase' : 'palettes.editor.replace'),
      onPress: onReplace,
    },
    {
      icon: ArrowUp,
      label: t('palettes.editor.moveUp'),
      isDisabled: colorIndex === 0,
      onPress: () => applyEdit(moveColor(palette, colorIndex, colorIndex - 1)),
    },
    {
      icon: ArrowDown,
      label: t('palettes.editor.moveDown'),
      isDisabled: colorIndex === colorCount - 1,
      onPress: () => applyEdit(moveColor(palette, colorIndex, colorIndex + 1)),
    },
    { icon: Info, label: t('palettes.editor.markerDetails'), onPress: () => openMarker(marker) },
    {
      icon: Trash,
      label: t('palettes.editor.remove'),
      isDestructive: true,
      isDisabled: isBase || colorCount === 1,
      onPress: () => applyEdit(removeColor(palette, colorIndex)),
    },
  ];
  return <ActionSheet title={describeMarker(t, marker)} actions={actions} onClose={onClose} />;
}
