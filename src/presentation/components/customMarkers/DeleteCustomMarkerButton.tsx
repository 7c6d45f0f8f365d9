import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isMarkerReferenced } from '../../../domain/collection/markerReferences';
import type { CustomMarker } from '../../../domain/entities/customMarker';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { useRecord } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { IconButton } from '../common/IconButton';
import { useCustomMarkerActions } from './useCustomMarkerActions';

interface DeleteCustomMarkerButtonProps {
  customMarker: CustomMarker;
  onDeleted: () => void;
}

/** A marker that saved work refers to only leaves the collection, as a bundled marker would. */
export function DeleteCustomMarkerButton({
  customMarker: { id, code },
  onDeleted,
}: DeleteCustomMarkerButtonProps): ReactElement {
  const { t } = useTranslation();
  const { getUserData } = useSession();
  const { showMessage, showUndo } = useSnackbar();
  const { removeMarker } = useCollectionActions();
  const { deleteCustomMarker } = useCustomMarkerActions();
  const isOwned = useRecord('ownedMarkers', id) !== undefined;

  function deleteMarker(): void {
    if (!isMarkerReferenced(getUserData(), id)) {
      showUndo(t('customMarkers.deleted', { code }), deleteCustomMarker(id));
      onDeleted();
    } else if (isOwned) {
      showUndo(t('customMarkers.removedButInUse', { code }), removeMarker(id));
      onDeleted();
    } else {
      showMessage(t('customMarkers.inUse', { code }));
    }
  }

  return <IconButton icon={Trash} label={t('common.delete')} onPress={deleteMarker} />;
}
