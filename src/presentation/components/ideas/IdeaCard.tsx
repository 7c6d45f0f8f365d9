import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Idea } from '../../../domain/entities/idea';
import { getIdeaText } from '../../../infrastructure/i18n/ideaText';
import { useRecord } from '../../hooks/useRecords';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { joinDetails } from '../markers/markerText';
import { FavoriteIcon } from './FavoriteIcon';
import { formatLevelAndDuration } from './formatLevelAndDuration';
import { IdeaPreview } from './IdeaPreview';
import type { IdeaSelectionProps } from './ideaSelection';

interface IdeaCardProps extends IdeaSelectionProps {
  idea: Idea;
}

/** Fits two columns on a 320 pt screen. */
export const MIN_IDEA_CARD_WIDTH = 136;

export function IdeaCard({ idea, selectedIdea, onSelect }: IdeaCardProps): ReactElement {
  const { t } = useTranslation();
  const isFavorite = useRecord('favoriteIdeas', idea.id) !== undefined;
  const isSelected = idea === selectedIdea;
  const { title } = getIdeaText(t, idea);
  const details = formatLevelAndDuration(t, idea);
  return (
    <Touchable
      aria-label={joinDetails(title, details, isFavorite && t('ideas.favorite'))}
      aria-selected={isSelected}
      onPress={() => onSelect(idea)}
      flexGrow={1}
    >
      <Card isSelected={isSelected} flexGrow={1}>
        <IdeaPreview idea={idea} height={104} />
        <Box flexGrow={1} justifyContent="space-between" padding="m" gap="xxs">
          <Text variant="labelStrong">{title}</Text>
          <Box flexDirection="row" alignItems="center" gap="xs">
            <Text variant="caption" flex={1}>
              {details}
            </Text>
            {isFavorite && <FavoriteIcon isFavorite size={14} />}
          </Box>
        </Box>
      </Card>
    </Touchable>
  );
}
