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

/** A ready-made palette subject. Its title is the key `scenes.titles.<id>`. */
export interface Scene {
  id: string;
  category: SceneCategory;
  targets: readonly SceneTarget[];
}
