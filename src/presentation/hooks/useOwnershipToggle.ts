import { useTranslation } from 'react-i18next';
import type { Marker } from '../../domain/entities/marker';
import { useCollectionActions } from './useCollectionActions';
import { useSnackbar } from './useSnackbar';

/** Returns a function that adds `marker` to the collection or removes it, and offers Undo. */
export function useOwnershipToggle({ id, code }: Marker): (isOwned: boolean) => void {
  const { t } = useTranslation();
  const { addSingleMarkers, removeMarker } = useCollectionActions();
  const { showUndo } = useSnackbar();
  return isOwned => {
    if (isOwned) {
      showUndo(t('markers.added', { code }), addSingleMarkers([id]));
    } else {
      showUndo(t('markers.removed', { code }), removeMarker(id));
    }
  };
}
