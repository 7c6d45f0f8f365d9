import type { Idea } from '../../../domain/entities/idea';

export const IDEA_CATEGORIES = ['all', 'technique', 'challenge', 'palettes', 'favorites'] as const;
export type IdeaCategory = (typeof IDEA_CATEGORIES)[number];

export interface IdeaSelectionProps {
  /** The idea that is open in the detail pane of a split view. */
  selectedIdea?: Idea;
  onSelect: (idea: Idea) => void;
}
