import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { listMarkerIds } from '../../../domain/palettes/paletteColors';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { SheetAction } from '../common/ActionSheet';
import { MenuButton } from '../common/MenuButton';
import { usePaletteActions } from './usePaletteActions';
import { useShareActions } from './useShareActions';

interface PaletteMenuButtonProps {
  /** It must have a name. */
  palette: Palette;
  onRename: (palette: Palette) => void;
}

/** The menu of a palette in the list. */
export function PaletteMenuButton({ palette, onRename }: PaletteMenuButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { duplicatePalette, deletePalette } = usePaletteActions();
  const shareActions = useShareActions(palette);

  const actions: SheetAction[] = [
    {
      icon: Maximize,
      label: t('common.easel'),
      onPress: () => navigation.navigate('Easel', { markerIds: listMarkerIds(palette.colors) }),
    },
    ...shareActions,
    { icon: Pencil, label: t('palettes.rename'), onPress: () => onRename(palette) },
    { icon: CopyPlus, label: t('palettes.duplicate'), onPress: () => duplicatePalette(palette) },
    {
      icon: Trash,
      label: t('common.delete'),
      onPress: () => deletePalette(palette),
      isDestructive: true,
    },
  ];
  return <MenuButton title={palette.name} actions={actions} color="textMuted" />;
}
