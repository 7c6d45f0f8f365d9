import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnedMarker } from '../../../domain/entities/ownedMarker';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSession } from '../../store/contexts';
import { Button } from '../common/Button';
import { PhotoSourceSheet } from '../photos/PhotoSourceSheet';

interface SwatchPhotoButtonProps {
  ownedMarker: OwnedMarker;
}

/** Adds, replaces or removes the photo of the user's own swatch. */
export function SwatchPhotoButton({ ownedMarker }: SwatchPhotoButtonProps): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useSession();
  const { updateMarker } = useCollectionActions();
  const { isBusy, pickPhoto } = usePhotoPicker();
  const { showUndo } = useSnackbar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function replacePhoto(source: PhotoSource): Promise<void> {
    const swatchPhotoName = await pickPhoto(source, photoStore.savePhoto);
    if (swatchPhotoName) {
      showUndo(t('photos.saved'), updateMarker(ownedMarker.markerId, { swatchPhotoName }));
    }
  }

  function removePhoto(): void {
    showUndo(
      t('photos.removed'),
      updateMarker(ownedMarker.markerId, { swatchPhotoName: undefined }),
    );
  }

  return (
    <>
      <Button
        flex={1}
        variant="secondary"
        isCompact
        icon={Camera}
        label={t('markerDetail.swatchPhoto')}
        isBusy={isBusy}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <PhotoSourceSheet
          title={t('markerDetail.swatchPhoto')}
          onSelect={replacePhoto}
          onRemove={ownedMarker.swatchPhotoName ? removePhoto : undefined}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
