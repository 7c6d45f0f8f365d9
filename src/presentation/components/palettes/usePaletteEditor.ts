import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Palette } from '../../../domain/entities/palette';
import {
  findRegenerationBlocker,
  regeneratePalette,
  type RegenerationBlocker,
  type RegenerationHistory,
} from '../../../domain/palettes/regeneratePalette';
import { useRecord } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { usePaletteContext } from './usePaletteContext';

export interface PaletteEditorState {
  palette: Palette;
  /** True until the palette has been saved once. */
  isNew: boolean;
  hasUnsavedChanges: boolean;
  canUndo: boolean;
  regenerationBlocker?: RegenerationBlocker;
  /** Stores `editedPalette` as the draft, as one step that undoEdit reverts. Every edit goes through it. */
  applyEdit(editedPalette: Palette): void;
  undoEdit(): void;
  regenerateColors(): void;
  savePalette(name: string): void;
}

/** `palette` comes from useEditedPalette. */
export function usePaletteEditor(palette: Palette): PaletteEditorState {
  const { t } = useTranslation();
  const { stores, services } = useSession();
  const { showMessage } = useSnackbar();
  const context = usePaletteContext();
  const savedPalette = useRecord('palettes', palette.id);
  const [undoStack, setUndoStack] = useState<readonly Palette[]>([]);
  const regenerationHistory = useRef<RegenerationHistory>([]);
  const regenerationBlocker = useMemo(
    () => findRegenerationBlocker(palette, context),
    [palette, context],
  );

  function applyEdit(editedPalette: Palette): void {
    services.haptics.triggerSelection();
    setUndoStack([palette, ...undoStack]);
    stores.paletteDrafts.saveRecord(editedPalette);
  }

  function undoEdit(): void {
    const [previousPalette, ...olderPalettes] = undoStack;
    setUndoStack(olderPalettes);
    // Every edit creates a new `colors` array, so an identical one means that no edit is left.
    if (previousPalette.colors === savedPalette?.colors) {
      stores.paletteDrafts.deleteRecord(palette.id);
    } else {
      stores.paletteDrafts.saveRecord({ ...previousPalette, name: palette.name });
    }
  }

  function regenerateColors(): void {
    const regeneration = regeneratePalette(palette, regenerationHistory.current, context);
    regenerationHistory.current = regeneration.history;
    applyEdit(regeneration.palette);
  }

  function savePalette(name: string): void {
    stores.palettes.saveRecord({ ...palette, name });
    stores.paletteDrafts.deleteRecord(palette.id);
    showMessage(t('palettes.saved', { name }));
  }

  return {
    palette,
    isNew: savedPalette === undefined,
    hasUnsavedChanges: palette !== savedPalette,
    canUndo: undoStack.length > 0,
    regenerationBlocker,
    applyEdit,
    undoEdit,
    regenerateColors,
    savePalette,
  };
}
