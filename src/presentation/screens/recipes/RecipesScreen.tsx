import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailPlaceholder } from '../../components/common/DetailPlaceholder';
import { IconButton } from '../../components/common/IconButton';
import { SplitView } from '../../components/common/SplitView';
import { StackScreen } from '../../components/common/StackScreen';
import { RecipeDetail } from '../../components/recipes/RecipeDetail';
import { RecipeList } from '../../components/recipes/RecipeList';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useRecord, useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function RecipesScreen({ navigation }: ScreenProps<'Recipes'>): ReactElement {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const hasRecipes = useRecords('recipes').size > 0;
  const [selectedId, setSelectedId] = useState<string>();
  const selectedRecipe = useRecord('recipes', selectedId);

  function selectRecipe(recipeId: string): void {
    setSelectedId(recipeId);
    if (!isTablet) {
      navigation.navigate('RecipeDetail', { recipeId });
    }
  }

  const listPane = (
    <StackScreen
      title={t('recipes.title')}
      actions={
        <IconButton
          icon={Plus}
          label={t('recipes.newRecipe')}
          onPress={() => navigation.navigate('RecipeEditor')}
        />
      }
    >
      <RecipeList selectedId={isTablet ? selectedId : undefined} onSelect={selectRecipe} />
    </StackScreen>
  );
  const detailPane = selectedRecipe ? (
    <RecipeDetail key={selectedRecipe.id} recipe={selectedRecipe} />
  ) : (
    <DetailPlaceholder
      title={t('recipes.noSelection.title')}
      message={t('recipes.noSelection.message')}
    />
  );
  return hasRecipes ? <SplitView detail={detailPane}>{listPane}</SplitView> : listPane;
}
