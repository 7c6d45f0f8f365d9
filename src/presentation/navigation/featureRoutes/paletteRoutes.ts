import type { PaletteInput } from '../../../domain/palettes/createPalette';

/** What the palette editor opens. 'saved' also opens the draft with that id. */
export type PaletteStart = { kind: 'saved'; paletteId: string } | PaletteInput;

export type PaletteRoutes = {
  PaletteEditor: { start: PaletteStart };
  PaletteImport: undefined;
  SchemePicker: { baseMarkerId?: string } | undefined;
  Easel: { markerIds: string[] };
};
