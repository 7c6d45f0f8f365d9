import type { ReactElement } from 'react';
import type { Idea } from '../../../domain/entities/idea';
import { sortIdeas } from '../../../domain/ideas/sortIdeas';
import { TileGrid } from '../common/TileGrid';
import { IdeaCard, MIN_IDEA_CARD_WIDTH } from './IdeaCard';
import type { IdeaSelectionProps } from './ideaSelection';

interface IdeaGridProps extends IdeaSelectionProps {
  ideas: readonly Idea[];
}

export function IdeaGrid({ ideas, ...selectionProps }: IdeaGridProps): ReactElement {
  return (
    <TileGrid
      sections={[{ items: sortIdeas(ideas) }]}
      minTileWidth={MIN_IDEA_CARD_WIDTH}
      renderTile={idea => <IdeaCard idea={idea} {...selectionProps} />}
    />
  );
}
