import { useTranslation } from 'react-i18next';
import type { PaletteSource } from '../../domain/entities/palette';
import { createPaletteColors } from '../../domain/palettes/paletteColors';
import { useServices } from '../store/contexts';
import { useCatalog } from './useCollection';
import { useRecordStore } from './useRecords';
import { useSnackbar } from './useSnackbar';

interface NewPalette {
  name: string;
  source: PaletteSource;
  markerIds: readonly string[];
}

/** Returns a function that saves a palette without opening the editor, and offers Undo. */
export function useSavePalette(): (palette: NewPalette) => void {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const catalog = useCatalog();
  const paletteStore = useRecordStore('palettes');
  const { showUndo } = useSnackbar();
  return ({ name, source, markerIds }) => {
    const change = paletteStore.saveRecord({
      id: idGenerator.generateId(),
      name,
      source,
      seed: 0,
      colors: createPaletteColors(catalog, markerIds),
      createdAt: clock.getCurrentDate().toISOString(),
    });
    showUndo(t('palettes.saved', { name }), change);
  };
}
