import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IDEAS } from '../../../data/content/ideaLibrary';
import { useRecords } from '../../hooks/useRecords';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ScrollContent } from '../common/ScrollContent';
import { IdeaGrid } from './IdeaGrid';
import type { IdeaSelectionProps } from './ideaSelection';

interface FavoriteIdeasProps extends IdeaSelectionProps {
  onBrowse: () => void;
}

export function FavoriteIdeas({ onBrowse, ...selectionProps }: FavoriteIdeasProps): ReactElement {
  const { t } = useTranslation();
  const favorites = useRecords('favoriteIdeas');
  const ideas = IDEAS.filter(({ id }) => favorites.has(id));
  if (ideas.length > 0) {
    return <IdeaGrid ideas={ideas} {...selectionProps} />;
  }
  return (
    <ScrollContent>
      <EmptyState title={t('ideas.noFavorites.title')} message={t('ideas.noFavorites.message')}>
        <Button label={t('ideas.noFavorites.browse')} onPress={onBrowse} />
      </EmptyState>
    </ScrollContent>
  );
}
