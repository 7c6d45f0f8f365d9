import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSession } from '../../store/contexts';
import { getPaletteName } from './paletteLabels';

/**
 * Returns a function that asks whether to continue or discard the draft with `paletteId`, if there is one.
 * It resolves to whether a draft or a saved palette is left to open.
 */
export function useDraftPrompt(): (paletteId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const { stores, getCatalog } = useSession();
  const requestConfirmation = useConfirmation();
  return async paletteId => {
    const draft = stores.paletteDrafts.getState().get(paletteId);
    if (!draft) {
      return true;
    }
    const shouldDiscard = await requestConfirmation({
      icon: FilePenLine,
      title: t('palettes.draft.title'),
      message: t('palettes.draft.message', { name: getPaletteName(t, draft, getCatalog()) }),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('palettes.draft.continue'),
      isDestructive: true,
    });
    if (!shouldDiscard) {
      return true;
    }
    stores.paletteDrafts.deleteRecord(paletteId);
    return stores.palettes.getState().has(paletteId);
  };
}
