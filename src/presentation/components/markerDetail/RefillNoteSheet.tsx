import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_REFILL_NOTE_LENGTH } from '../../../domain/entities/limits';
import type { OwnedMarker } from '../../../domain/entities/ownedMarker';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { FormField } from '../common/FormField';
import { FormSheet } from '../common/FormSheet';

interface RefillNoteSheetProps {
  ownedMarker: OwnedMarker;
  onClose: () => void;
}

export function RefillNoteSheet({ ownedMarker, onClose }: RefillNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateMarker } = useCollectionActions();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { refillNote: ownedMarker.refillNote ?? '' },
  });

  const saveNote = handleSubmit(({ refillNote }) => {
    updateMarker(ownedMarker.markerId, { refillNote: refillNote.trim() || undefined });
    onClose();
  });

  return (
    <FormSheet
      title={t('markerDetail.refillNote')}
      hasUnsavedChanges={formState.isDirty}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="refillNote"
        label={t('markerDetail.noteLabel')}
        hint={t('markerDetail.noteHint')}
        lengthLimit={MAX_REFILL_NOTE_LENGTH}
        multiline
      />
    </FormSheet>
  );
}
