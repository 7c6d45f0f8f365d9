import Maximize from 'lucide-react-native/icons/maximize';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarkers } from '../../../domain/catalog/resolveMarker';
import { preferOwnedMarker } from '../../../domain/collection/collection';
import type { Recipe } from '../../../domain/entities/recipe';
import { useCatalog, useCollection } from '../../hooks/useCollection';
import { useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useAppNavigation, useOpenMarker } from '../../navigation/useAppNavigation';
import { Box } from '../common/Box';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { CardRow } from '../common/CardRow';
import { Footer } from '../common/Footer';
import { IconButton } from '../common/IconButton';
import { Section } from '../common/Section';
import { StackScreen } from '../common/StackScreen';
import { Text } from '../common/Text';
import { VirtualList } from '../common/VirtualList';
import { MarkerRow } from '../markers/MarkerRow';
import { RecipeSummary } from './RecipeSummary';

interface RecipeDetailProps {
  recipe: Recipe;
  onDeleted?: () => void;
}

export function RecipeDetail({ recipe, onDeleted }: RecipeDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openMarker = useOpenMarker();
  const collection = useCollection();
  const recipeStore = useRecordStore('recipes');
  const { showUndo } = useSnackbar();
  const markers = resolveMarkers(useCatalog(), recipe.markerIds).map(marker =>
    preferOwnedMarker(collection, marker),
  );

  function deleteRecipe(): void {
    showUndo(t('recipes.deleted'), recipeStore.deleteRecord(recipe.id));
    onDeleted?.();
  }

  const header = (
    <Box paddingTop="xs" paddingBottom="s" gap="l">
      <RecipeSummary recipe={recipe} markers={markers} />
      {markers.length > 0 && <Section title={t('recipes.markers')} />}
    </Box>
  );
  const stepsSection = (
    <Box paddingTop="l">
      <Section title={t('recipes.steps')}>
        <Card padding="m">
          {recipe.steps ? (
            <Text selectable>{recipe.steps}</Text>
          ) : (
            <Text variant="bodyMuted">{t('recipes.noSteps')}</Text>
          )}
        </Card>
      </Section>
    </Box>
  );

  return (
    <StackScreen
      title={recipe.title}
      actions={<IconButton icon={Trash} label={t('recipes.delete')} onPress={deleteRecipe} />}
    >
      <VirtualList
        data={markers}
        ListHeaderComponent={header}
        ListFooterComponent={stepsSection}
        renderItem={({ item: marker, index }) => (
          <CardRow isFirst={index === 0} isLast={index === markers.length - 1}>
            <MarkerRow
              marker={marker}
              note={collection.ownedInksById.has(marker.inkId) ? undefined : t('markers.notOwned')}
              onPress={openMarker}
            />
          </CardRow>
        )}
      />
      <Footer>
        <Button
          flex={1}
          variant="secondary"
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => navigation.navigate('RecipeEditor', { recipeId: recipe.id })}
        />
        <Button
          flex={2}
          icon={Maximize}
          label={t('common.easel')}
          isDisabled={markers.length === 0}
          onPress={() => navigation.navigate('Easel', { markerIds: markers.map(({ id }) => id) })}
        />
      </Footer>
    </StackScreen>
  );
}
