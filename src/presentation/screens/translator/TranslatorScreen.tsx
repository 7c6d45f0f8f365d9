import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listTranslatedMarkerIds } from '../../../domain/recipes/translateRecipe';
import { Box } from '../../components/common/Box';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/common/Footer';
import { StackScreen } from '../../components/common/StackScreen';
import { createRecipeValues } from '../../components/translator/createRecipeValues';
import { RecipeTextCard } from '../../components/translator/RecipeTextCard';
import { SourceQuestions } from '../../components/translator/SourceQuestions';
import { TranslationList } from '../../components/translator/TranslationList';
import { TranslatorChips } from '../../components/translator/TranslatorChips';
import { TranslatorStatus } from '../../components/translator/TranslatorStatus';
import { useRecipeSource } from '../../components/translator/useRecipeSource';
import { useRecipeTranslation } from '../../components/translator/useRecipeTranslation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function TranslatorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isKeyboardOpen = useIsKeyboardOpen();
  const source = useRecipeSource();
  const translation = useRecipeTranslation(source.parsedRecipe.groups);
  const markerIds = listTranslatedMarkerIds(translation.groups);
  const hasEdits = markerIds.length > 0 && (source.isEdited || translation.hasReplacements);
  const isSaved = [...useRecords('recipes').values()].some(
    recipe => recipe.markerIds.join() === markerIds.join(),
  );
  useDiscardGuard(hasEdits && !isSaved);

  function openRecipeEditor(): void {
    navigation.navigate('RecipeEditor', {
      initialValues: createRecipeValues(
        t,
        translation.groups,
        source.text,
        source.parsedRecipe.brandId,
      ),
    });
  }

  return (
    <StackScreen title={t('translator.title')}>
      <TranslatorChips source={source} translation={translation} />
      <TranslationList
        translation={translation}
        header={
          <Box paddingTop="xs" gap="s">
            <RecipeTextCard source={source} />
            <SourceQuestions source={source} />
          </Box>
        }
        emptyState={
          <Box paddingTop="s">
            <TranslatorStatus source={source} translation={translation} />
          </Box>
        }
      />
      {translation.groups.length > 0 && !isKeyboardOpen && (
        <Footer>
          <Button
            flex={1}
            variant="secondary"
            icon={Maximize}
            label={t('common.easel')}
            isDisabled={markerIds.length === 0}
            onPress={() => navigation.navigate('Easel', { markerIds })}
          />
          <Button flex={2} label={t('translator.saveAsRecipe')} onPress={openRecipeEditor} />
        </Footer>
      )}
    </StackScreen>
  );
}
