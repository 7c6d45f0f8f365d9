import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { formatPaletteText } from '../../../data/formats/paletteText';
import type { Palette } from '../../../domain/entities/palette';
import { useCatalog } from '../../hooks/useCollection';
import { useCopyText } from '../../hooks/useCopyText';
import { useShareText } from '../../hooks/useShareText';
import type { SheetAction } from '../common/ActionSheet';

/** Returns the menu actions that send `palette` to the share sheet and to the clipboard. */
export function useShareActions(palette: Palette): SheetAction[] {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const shareText = useShareText();
  const copyText = useCopyText();
  return [
    {
      icon: ShareIcon,
      label: t('palettes.shareAsText'),
      onPress: () => shareText(formatPaletteText(palette, catalog)),
    },
    {
      icon: Copy,
      label: t('palettes.copyAsText'),
      onPress: () => copyText(formatPaletteText(palette, catalog)),
    },
  ];
}
