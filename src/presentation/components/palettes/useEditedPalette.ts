import type { Palette } from '../../../domain/entities/palette';
import { useRecord } from '../../hooks/useRecords';

/** Returns the draft with `paletteId` if there is one, otherwise the saved palette. */
export function useEditedPalette(paletteId: string | undefined): Palette | undefined {
  const draft = useRecord('paletteDrafts', paletteId);
  const savedPalette = useRecord('palettes', paletteId);
  return draft ?? savedPalette;
}
