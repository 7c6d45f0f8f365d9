import type { Palette } from './palette';

/** The unsaved state of the palette with the same id, which may not have been saved yet. */
export type PaletteDraft = Palette;
