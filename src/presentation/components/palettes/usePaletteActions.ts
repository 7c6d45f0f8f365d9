import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import { appendNameSuffix } from '../../../domain/palettes/paletteName';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { combineChanges } from '../../store/recordStore';

export interface PaletteActions {
  /** Renames the saved palette and its draft. */
  renamePalette(paletteId: string, name: string): void;
  duplicatePalette(palette: Palette): void;
  /** Deletes the saved palette and its draft. */
  deletePalette(palette: Palette): void;
}

export function usePaletteActions(): PaletteActions {
  const { t } = useTranslation();
  const { stores, services } = useSession();
  const { showUndo } = useSnackbar();
  const paletteStores = [stores.palettes, stores.paletteDrafts];
  return {
    renamePalette(paletteId, name) {
      for (const store of paletteStores) {
        const record = store.getState().get(paletteId);
        if (record) {
          store.saveRecord({ ...record, name });
        }
      }
    },
    duplicatePalette(palette) {
      const name = appendNameSuffix(palette.name, t('palettes.name.copySuffix'));
      const change = stores.palettes.saveRecord({
        ...palette,
        id: services.idGenerator.generateId(),
        name,
        createdAt: services.clock.getCurrentDate().toISOString(),
      });
      showUndo(t('palettes.saved', { name }), change);
    },
    deletePalette({ id, name }) {
      const changes = paletteStores.map(store => store.deleteRecord(id));
      showUndo(t('palettes.deleted', { name }), combineChanges(changes));
    },
  };
}
