export type IdeaKind = 'technique' | 'challenge';

/** In ascending order of difficulty. */
export const IDEA_LEVELS = ['easy', 'medium', 'hard'] as const;
export type IdeaLevel = (typeof IDEA_LEVELS)[number];

/**
 * How an idea selects from the usable markers:
 * - nearest: the markers nearest to `exampleHexes`;
 * - shades: the lightness steps of `exampleHexes`, in a hue that the collection covers;
 * - random: a selection that changes daily;
 * - lightnessRange: equal lightness steps from the lightest marker to the darkest.
 */
export type PaletteRule = 'nearest' | 'shades' | 'random' | 'lightnessRange';

export interface Idea {
  /** Also the key of its texts under `ideaContent`. Stored in favourites, so it never changes. */
  id: string;
  kind: IdeaKind;
  level: IdeaLevel;
  durationMinutes: number;
  paletteRule: PaletteRule;
  /** One `#RRGGBB` per marker that the idea uses. They are shown while no marker is usable. */
  exampleHexes: readonly string[];
  /** A tool that the steps need besides coloured markers. */
  extraTool?: 'blender' | 'whitePen' | 'fineliner';
}
