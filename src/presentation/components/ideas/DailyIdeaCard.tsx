import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Idea } from '../../../domain/entities/idea';
import { formatDailyIdeaLabel, getIdeaText } from '../../../infrastructure/i18n/ideaText';
import { useIsPhoneLandscape } from '../../hooks/useIsPhoneLandscape';
import { Box } from '../common/Box';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { joinDetails } from '../markers/markerText';
import { IdeaPreview } from './IdeaPreview';
import type { IdeaSelectionProps } from './ideaSelection';
import { IdeaSummary } from './IdeaSummary';

interface DailyIdeaCardProps extends IdeaSelectionProps {
  idea: Idea;
}

export function DailyIdeaCard({ idea, selectedIdea, onSelect }: DailyIdeaCardProps): ReactElement {
  const { t } = useTranslation();
  const isRow = useIsPhoneLandscape();
  const width = isRow ? '50%' : '100%';
  const isSelected = idea === selectedIdea;
  const label = formatDailyIdeaLabel(t, idea);
  const { title, summary } = getIdeaText(t, idea);
  return (
    <Touchable
      aria-label={joinDetails(label, title)}
      accessibilityHint={summary}
      aria-selected={isSelected}
      onPress={() => onSelect(idea)}
    >
      <Card isSelected={isSelected} flexDirection={isRow ? 'row' : 'column'} alignItems="center">
        <Box width={width}>
          <IdeaPreview idea={idea} height={140} hasCodes />
        </Box>
        <Box width={width} padding="l">
          <IdeaSummary idea={idea} label={label} />
        </Box>
      </Card>
    </Touchable>
  );
}
