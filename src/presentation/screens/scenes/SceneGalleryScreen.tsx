import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SceneCategory } from '../../../domain/entities/scene';
import { Box } from '../../components/common/Box';
import { Button } from '../../components/common/Button';
import { NoResultsState } from '../../components/common/NoResultsState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SearchField } from '../../components/common/SearchField';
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
      <Box paddingBottom="s" gap="s">
        <Box paddingHorizontal="l">
          <SearchField
            placeholder={t('scenes.searchPlaceholder')}
            query={query}
            onChangeQuery={setQuery}
          />
        </Box>
        <SceneCategoryChips selectedCategory={category} onSelect={setCategory} />
      </Box>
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
