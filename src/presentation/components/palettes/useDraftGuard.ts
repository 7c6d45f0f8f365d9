import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import type { PaletteDraft } from '../../../domain/entities/paletteDraft';
import { useDiscardConfirmation } from '../../hooks/useDiscardGuard';
import { useRecordStore } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/**
 * Deletes `draft` when the user leaves the screen, after asking if `isConfirmationRequired`.
 * Closing the app emits no navigation event, so the draft survives that.
 */
export function useDraftGuard(
  draft: PaletteDraft | undefined,
  isConfirmationRequired: boolean,
): void {
  const navigation = useAppNavigation();
  const draftStore = useRecordStore('paletteDrafts');
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(draft !== undefined && isConfirmationRequired, async ({ data }) => {
    if (draft && (await confirmDiscard())) {
      navigation.dispatch(data.action);
      draftStore.deleteRecord(draft.id);
    }
  });

  useEffect(() => {
    if (!draft || isConfirmationRequired) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () => draftStore.deleteRecord(draft.id));
  }, [draft, isConfirmationRequired, navigation, draftStore]);
}
