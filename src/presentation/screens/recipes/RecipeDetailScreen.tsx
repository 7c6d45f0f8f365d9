import type { ReactElement } from 'react';
import { RecipeDetail } from '../../components/recipes/RecipeDetail';
import { useRecord } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';

export function RecipeDetailScreen({
  route,
  navigation,
}: ScreenProps<'RecipeDetail'>): ReactElement | null {
  const recipe = useRecord('recipes', route.params.recipeId);
  // The record is absent only while this screen closes after a deletion.
  return recipe ? <RecipeDetail recipe={recipe} onDeleted={navigation.goBack} /> : null;
}
