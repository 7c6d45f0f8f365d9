import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_REFILL_NOTE_LENGTH } from '../../../domain/entities/limits';
import type { OwnedMarker } from '../../../domain/entities/ownedMarker';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { Button } from '../common/Button';
import { Footer } from '../common/Footer';
import { FormField } from '../common/FormField';
import { ScrollContent } from '../common/ScrollContent';
import { Sheet } from '../common/Sheet';

interface RefillNoteSheetProps {
  ownedMarker: OwnedMarker;
  onClose: () => void;
}

export function RefillNoteSheet({ ownedMarker, onClose }: RefillNoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateMarker } = useCollectionActions();
  const confirmDiscard = useDiscardConfirmation();
  const { control, handleSubmit, formState } = useForm({
    mode: 'onChange',
    defaultValues: { refillNote: ownedMarker.refillNote ?? '' },
  });
  const { isDirty } = formState;

  const saveNote = handleSubmit(({ refillNote }) => {
    updateMarker(ownedMarker.markerId, { refillNote: refillNote.trim() || undefined });
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={t('markerDetail.refillNote')} onClose={requestClose}>
      <ScrollContent paddingBottom="none">
        <FormField
          control={control}
          name="refillNote"
          label={t('markerDetail.noteLabel')}
          hint={t('markerDetail.noteHint')}
          lengthLimit={MAX_REFILL_NOTE_LENGTH}
          multiline
        />
      </ScrollContent>
      <Footer>
        <Button flex={1} variant="secondary" label={t('common.cancel')} onPress={requestClose} />
        <Button flex={2} label={t('common.save')} onPress={saveNote} />
      </Footer>
    </Sheet>
  );
}
