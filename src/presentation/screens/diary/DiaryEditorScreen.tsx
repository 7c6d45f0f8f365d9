import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { convertToDiaryEntry, convertToFormValues } from '../../../domain/diary/diaryForm';
import { MAX_LONG_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/entities/limits';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { EditorScreenFooter } from '../../components/common/EditorScreenFooter';
import { FormField } from '../../components/common/FormField';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { DateField } from '../../components/diary/DateField';
import { DiaryMarkersField } from '../../components/diary/DiaryMarkersField';
import { DiaryPhotosField } from '../../components/diary/DiaryPhotosField';
import { HoursField } from '../../components/diary/HoursField';
import { RatingField } from '../../components/diary/RatingField';
import { saveDiaryEntry } from '../../components/diary/saveDiaryEntry';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDraftPhotos } from '../../hooks/useDraftPhotos';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalDate } from '../../hooks/useLocalDate';
import { useRecord } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/contexts';

export function DiaryEditorScreen({ navigation, route }: ScreenProps<'DiaryEditor'>): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { idGenerator } = session.services;
  const { formatNumber } = useFormatters();
  const { showMessage } = useSnackbar();
  const draftPhotos = useDraftPhotos();
  const savedEntry = useRecord('diaryEntries', route.params?.entryId);
  const [entryId] = useState(() => savedEntry?.id ?? idGenerator.generateId());
  const currentDate = useLocalDate();
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    mode: 'onTouched',
    defaultValues: convertToFormValues(
      savedEntry ?? { date: currentDate, ...route.params?.initialValues },
      formatNumber,
    ),
  });
  const { isDirty, isSubmitting } = formState;
  const disableGuard = useDiscardGuard(isDirty || draftPhotos.isBusy);

  async function addPhoto(source: PhotoSource): Promise<void> {
    const photoName = await draftPhotos.addPhoto(source);
    if (photoName) {
      setValue('photoNames', [...getValues('photoNames'), photoName], { shouldDirty: true });
    }
  }

  const submitForm = handleSubmit(async values => {
    const pendingSave = saveDiaryEntry(session, convertToDiaryEntry(entryId, values));
    disableGuard();
    navigation.goBack();
    if (await pendingSave) {
      showMessage(t('diary.editor.saved'));
    }
  });

  return (
    <StackScreen title={t(savedEntry ? 'diary.editor.editTitle' : 'diary.newEntry')}>
      <ScrollContent>
        <DiaryPhotosField control={control} isBusy={draftPhotos.isBusy} onAddPhoto={addPhoto} />
        <FormField
          control={control}
          name="title"
          label={t('diary.editor.title')}
          placeholder={t('diary.editor.titlePlaceholder')}
          lengthLimit={MAX_TITLE_LENGTH}
          rules={{
            validate: (_, { title }) => title.trim() !== '' || t('diary.editor.titleRequired'),
          }}
        />
        <DateField control={control} currentDate={currentDate} />
        <DiaryMarkersField control={control} />
        <HoursField control={control} />
        <RatingField control={control} />
        <FormField
          control={control}
          name="notes"
          label={t('diary.notes')}
          placeholder={t('diary.editor.notesPlaceholder')}
          lengthLimit={MAX_LONG_TEXT_LENGTH}
          multiline
        />
      </ScrollContent>
      <EditorScreenFooter isSaveDisabled={draftPhotos.isBusy || isSubmitting} onSave={submitForm} />
    </StackScreen>
  );
}
