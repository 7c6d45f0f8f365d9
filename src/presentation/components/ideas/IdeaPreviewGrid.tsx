import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Idea } from '../../../domain/entities/idea';
import { useAppTheme } from '../../theme/theme';
import { Box } from '../common/Box';
import { IdeaCard, MIN_IDEA_CARD_WIDTH } from './IdeaCard';
import type { IdeaSelectionProps } from './ideaSelection';

interface IdeaPreviewGridProps extends IdeaSelectionProps {
  ideas: readonly Idea[];
}

/** The first four `ideas`. They wrap in pairs, which gives four, two or one column and no empty cell. */
export function IdeaPreviewGrid({ ideas, ...selectionProps }: IdeaPreviewGridProps): ReactElement {
  const { spacing } = useAppTheme();
  const cardWidth = MIN_IDEA_CARD_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Box flexDirection="row" flexWrap="wrap" gap="s">
      {[ideas.slice(0, 2), ideas.slice(2, 4)].map((pair, pairIndex) => (
        <Box
          key={pairIndex}
          flexDirection="row"
          flexWrap="wrap"
          flexGrow={1}
          flexShrink={1}
          flexBasis={2 * cardWidth + spacing.s}
          gap="s"
        >
          {pair.map(idea => (
            <Box key={idea.id} flexGrow={1} flexShrink={1} flexBasis={cardWidth}>
              <IdeaCard idea={idea} {...selectionProps} />
            </Box>
          ))}
        </Box>
      ))}
    </Box>
  );
}
