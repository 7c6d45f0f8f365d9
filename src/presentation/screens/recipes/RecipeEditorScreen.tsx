import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_LONG_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/entities/limits';
import { EditorScreenFooter } from '../../components/common/EditorScreenFooter';
import { FormField } from '../../components/common/FormField';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { MarkerListField } from '../../components/markers/MarkerListField';
import { convertFormValues, createFormValues } from '../../components/recipes/recipeFormValues';
import { RecipePhotoField } from '../../components/recipes/RecipePhotoField';
import { SourceBrandField } from '../../components/recipes/SourceBrandField';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useRecord, useRecordStore } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../store/contexts';

export function RecipeEditorScreen({
  route,
  navigation,
}: ScreenProps<'RecipeEditor'>): ReactElement {
  const { t } = useTranslation();
  const { clock, idGenerator } = useServices();
  const { showMessage } = useSnackbar();
  const recipeStore = useRecordStore('recipes');
  const storedRecipe = useRecord('recipes', route.params?.recipeId);
  const draftPhotos = useDraftPhotos();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: createFormValues(storedRecipe ?? route.params?.initialValues),
  });
  const markersField = useController({ control, name: 'markerIds' }).field;
  const photoField = useController({ control, name: 'photoName' }).field;
  const brandField = useController({ control, name: 'sourceBrandId' }).field;
  const { isDirty, isSubmitting } = formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  const saveRecipe = handleSubmit(values => {
    const id = storedRecipe?.id ?? idGenerator.generateId();
    const updatedAt = clock.getCurrentDate().toISOString();
    recipeStore.saveRecord({ ...convertFormValues(values), id, updatedAt }).releasePhotos();
    disableDiscardGuard();
    navigation.goBack();
    showMessage(t('recipes.saved'));
  });

  return (
    <StackScreen title={t(storedRecipe ? 'recipes.editor.editTitle' : 'recipes.newRecipe')}>
      <ScrollContent>
        <FormField
          control={control}
          name="title"
          label={t('recipes.editor.titleLabel')}
          hint={t('recipes.editor.titleHint')}
          lengthLimit={MAX_TITLE_LENGTH}
          rules={{
            validate: (_, { title }) => title.trim() !== '' || t('recipes.editor.titleRequired'),
          }}
        />
        <MarkerListField
          label={t('recipes.markers')}
          markerIds={markersField.value}
          onChange={markersField.onChange}
        />
        <FormField
          control={control}
          name="steps"
          label={t('recipes.steps')}
          hint={t('recipes.editor.stepsHint')}
          lengthLimit={MAX_LONG_TEXT_LENGTH}
          multiline
        />
        <RecipePhotoField
          photoName={photoField.value}
          onChange={photoField.onChange}
          draftPhotos={draftPhotos}
        />
        <SourceBrandField brandId={brandField.value} onChange={brandField.onChange} />
      </ScrollContent>
      <EditorScreenFooter isSaveDisabled={draftPhotos.isBusy || isSubmitting} onSave={saveRecipe} />
    </StackScreen>
  );
}
