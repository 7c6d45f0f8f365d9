import type { Lab } from '../color/lab';

export const SCENE_CATEGORIES = [
  'landscape',
  'sky',
  'sea',
  'seasons',
  'portraits',
  'animals',
  'food',
  'city',
  'fantasy',
] as const;
export type SceneCategory = (typeof SCENE_CATEGORIES)[number];

export interface SceneTarget {
  hex: string;
  lab: Lab;
  /** What the colour depicts, as a key under `scenes.roles`. */
  role: string;
}

/** One flat shape of a scene's vignette. */
export interface SceneShape {
  /** The index in `Scene.targets` of the shape's colour. */
  targetIndex: number;
  /** Strokes the path at this width. The path is filled when omitted. */
  strokeWidth?: number;
  /** SVG path data within SCENE_VIEW_BOX. */
  path: string;
}

export const SCENE_VIEW_BOX = { width: 120, height: 80 };

/** A ready-made palette subject. Its title is the key `scenes.titles.<id>`. */
export interface Scene {
  id: string;
  category: SceneCategory;
  targets: readonly SceneTarget[];
  /** In drawing order, over a background in the colour of the first target. */
  shapes: readonly SceneShape[];
}
