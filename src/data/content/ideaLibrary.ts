import type { Idea } from '../../domain/entities/idea';
import ideaDefinitions from './ideas.json';

/** In the order of the daily rotation, which alternates techniques and challenges. */
export const IDEAS = ideaDefinitions as readonly Idea[];

export function findIdea(ideaId: string): Idea | undefined {
  return IDEAS.find(({ id }) => id === ideaId);
}
