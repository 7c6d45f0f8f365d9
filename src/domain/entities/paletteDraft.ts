import type { Palette } from './palette';

/** The unsaved state of the palette editor. */
export type PaletteDraft = Palette;
