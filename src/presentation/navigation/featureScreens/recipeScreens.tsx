import { RecipeDetailScreen } from '../../screens/recipes/RecipeDetailScreen';
import { RecipeEditorScreen } from '../../screens/recipes/RecipeEditorScreen';
import { RecipesScreen } from '../../screens/recipes/RecipesScreen';
import { TranslatorScreen } from '../../screens/translator/TranslatorScreen';
import { Stack } from '../stack';

export const recipeScreens = (
  <Stack.Group>
    <Stack.Screen name="Translator" component={TranslatorScreen} />
    <Stack.Screen name="Recipes" component={RecipesScreen} />
    <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
    <Stack.Screen name="RecipeEditor" component={RecipeEditorScreen} />
  </Stack.Group>
);
