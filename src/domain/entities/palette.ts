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
}

export interface Palette {
  id: string;
  name: string;
  source: PaletteSource;
  scheme?: Scheme;
  sceneId?: string;
  baseMarkerId?: string;
  seed: number;
  /** In display order. */
  colors: PaletteColor[];
  /** ISO 8601 timestamp. */
  createdAt: string;
}
