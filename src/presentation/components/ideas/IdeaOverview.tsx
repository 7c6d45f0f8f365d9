import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IDEAS } from '../../../data/content/ideaLibrary';
import type { IdeaKind } from '../../../domain/entities/idea';
import { rotateIdeas } from '../../../domain/ideas/dailyIdea';
import { useLocalDate } from '../../hooks/useLocalDate';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { CollectionPaletteSection } from './CollectionPaletteSection';
import { DailyIdeaCard } from './DailyIdeaCard';
import { IdeaPreviewGrid } from './IdeaPreviewGrid';
import type { IdeaCategory, IdeaSelectionProps } from './ideaSelection';
import { SetupNotice } from './SetupNotice';

interface IdeaOverviewProps extends IdeaSelectionProps {
  onSelectCategory: (category: IdeaCategory) => void;
}

/** The idea of the day, then a sample of each category that changes daily. */
export function IdeaOverview({
  onSelectCategory,
  ...selectionProps
}: IdeaOverviewProps): ReactElement {
  const { t } = useTranslation();
  const [dailyIdea, ...otherIdeas] = rotateIdeas(IDEAS, useLocalDate());

  function renderSection(kind: IdeaKind): ReactElement {
    return (
      <Section
        title={t(`ideas.categories.${kind}`)}
        action={{ label: t('common.showAll'), onPress: () => onSelectCategory(kind) }}
      >
        <IdeaPreviewGrid
          ideas={otherIdeas.filter(idea => idea.kind === kind)}
          {...selectionProps}
        />
      </Section>
    );
  }

  return (
    <ScrollContent paddingTop="none" gap="xl">
      <DailyIdeaCard idea={dailyIdea} {...selectionProps} />
      <SetupNotice />
      {renderSection('technique')}
      <CollectionPaletteSection onShowAll={() => onSelectCategory('palettes')} />
      {renderSection('challenge')}
    </ScrollContent>
  );
}
