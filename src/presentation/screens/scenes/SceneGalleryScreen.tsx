import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SceneCategory } from '../../../domain/entities/scene';
import { Button } from '../../components/common/Button';
import { FilterBar } from '../../components/common/FilterBar';
import { NoResultsState } from '../../components/common/NoResultsState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { SceneCategoryChips } from '../../components/scenes/SceneCategoryChips';
import { SceneGrid } from '../../components/scenes/SceneGrid';
import { useSceneSearch } from '../../components/scenes/useSceneSearch';

export function SceneGalleryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<SceneCategory>();
  const scenes = useSceneSearch(query, category);

  function resetFilters(): void {
    setQuery('');
    setCategory(undefined);
  }

  return (
    <StackScreen title={t('scenes.title')} isFullWidth>
      <FilterBar placeholder={t('scenes.searchPlaceholder')} query={query} onChangeQuery={setQuery}>
        <SceneCategoryChips selectedCategory={category} onSelect={setCategory} />
      </FilterBar>
      {scenes.length > 0 ? (
        <SceneGrid scenes={scenes} scrollResetKey={`${category}:${query}`} />
      ) : (
        <ScrollContent>
          <NoResultsState message={t(category ? 'scenes.categoryHint' : 'scenes.searchHint')}>
            <Button variant="secondary" label={t('common.showAll')} onPress={resetFilters} />
          </NoResultsState>
        </ScrollContent>
      )}
    </StackScreen>
  );
}
