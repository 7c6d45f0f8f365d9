import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findIdea, IDEAS } from '../../../data/content/ideaLibrary';
import { getDailyIdea } from '../../../domain/ideas/dailyIdea';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { IdeaDetail } from '../../components/ideas/IdeaDetail';
import { useLocalDate } from '../../hooks/useLocalDate';
import type { ScreenProps } from '../../navigation/routes';

export function IdeaDetailScreen({ route, navigation }: ScreenProps<'IdeaDetail'>): ReactElement {
  const { t } = useTranslation();
  const localDate = useLocalDate();
  // A deep link can carry any ideaId.
  const idea = findIdea(route.params.ideaId);
  if (idea) {
    return <IdeaDetail key={idea.id} idea={idea} />;
  }
  return (
    <StackScreen title={t('app.tabs.ideas')}>
      <ScrollContent>
        <EmptyState title={t('ideas.notFound.title')} message={t('ideas.notFound.message')}>
          <Button
            label={t('ideas.notFound.openDailyIdea')}
            onPress={() => navigation.setParams({ ideaId: getDailyIdea(IDEAS, localDate).id })}
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
