import type { Lab } from '../color/lab';

export const PALETTE_SOURCES = ['scheme', 'scene', 'photo', 'import', 'ai', 'idea'] as const;
export type PaletteSource = (typeof PALETTE_SOURCES)[number];

export const SCHEMES = [
  'complementary',
  'analogous',
  'triad',
  'split',
  'tetrad',
  'monochrome',
] as const;
export type Scheme = (typeof SCHEMES)[number];

export interface PaletteColor {
  markerId: string;
  /** What the colour depicts in a scene, as a key under `scenes.roles`. */
  role?: string;
  /** The colour that the marker stands for. Regenerate looks for alternatives around it. */
  targetLab?: Lab;
  isLocked?: boolean;
}

export interface Palette {
  id: string;
  /** Empty only for a draft that has not been named. */
  name: string;
  source: PaletteSource;
  scheme?: Scheme;
  sceneId?: string;
  baseMarkerId?: string;
  /** The main colours of the source photo, one list for each colour count on offer. */
  photoLabSets?: Lab[][];
  seed: number;
  /** In display order. */
  colors: PaletteColor[];
  /** ISO 8601 timestamp. */
  createdAt: string;
}
