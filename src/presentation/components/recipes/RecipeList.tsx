import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchRecipes } from '../../../domain/recipes/searchRecipes';
import { useCatalog } from '../../hooks/useCollection';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { NoResultsState } from '../common/NoResultsState';
import { ScrollContent } from '../common/ScrollContent';
import { SearchField } from '../common/SearchField';
import { VirtualList } from '../common/VirtualList';
import { RecipeCard } from './RecipeCard';

interface RecipeListProps {
  selectedId?: string;
  onSelect: (recipeId: string) => void;
}

export function RecipeList({ selectedId, onSelect }: RecipeListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const recipesById = useRecords('recipes');
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const recipes = useMemo(
    () => searchRecipes(catalog, [...recipesById.values()], deferredQuery),
    [catalog, recipesById, deferredQuery],
  );

  if (recipesById.size === 0) {
    return (
      <ScrollContent>
        <EmptyState title={t('recipes.empty.title')} message={t('recipes.empty.message')}>
          <Button
            icon={Plus}
            label={t('recipes.empty.create')}
            onPress={() => navigation.navigate('RecipeEditor')}
          />
          <Button
            variant="secondary"
            label={t('recipes.empty.translate')}
            onPress={() => navigation.navigate('Translator')}
          />
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <Box paddingHorizontal="l" paddingTop="xs" paddingBottom="m">
        <SearchField placeholder={t('recipes.search')} query={query} onChangeQuery={setQuery} />
      </Box>
      {recipes.length > 0 ? (
        <VirtualList
          data={recipes}
          keyExtractor={({ id }) => id}
          scrollResetKey={deferredQuery}
          renderItem={({ item: recipe }) => (
            <RecipeCard
              recipe={recipe}
              isSelected={recipe.id === selectedId}
              onPress={() => onSelect(recipe.id)}
            />
          )}
        />
      ) : (
        <ScrollContent>
          <NoResultsState message={t('recipes.noResults')}>
            <Button variant="secondary" label={t('common.showAll')} onPress={() => setQuery('')} />
          </NoResultsState>
        </ScrollContent>
      )}
    </>
  );
}
