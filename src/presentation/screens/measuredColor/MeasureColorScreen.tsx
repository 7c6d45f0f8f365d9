import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { resolveMarker } from '../../../domain/catalog/resolveMarker';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { LoadingState } from '../../components/common/LoadingState';
import { ScrollContent } from '../../components/common/ScrollContent';
import { StackScreen } from '../../components/common/StackScreen';
import { InkMeasurer } from '../../components/measuredColor/InkMeasurer';
import { SwatchIllustration } from '../../components/measuredColor/SwatchIllustration';
import { useStoredPhoto } from '../../components/measuredColor/useStoredPhoto';
import { NewPhotoButton } from '../../components/photos/NewPhotoButton';
import { PhotoSourceButtons } from '../../components/photos/PhotoSourceButtons';
import { useCatalog } from '../../hooks/useCollection';
import { useCollectionActions } from '../../hooks/useCollectionActions';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useRecord } from '../../hooks/useRecords';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/contexts';

export function MeasureColorScreen({
  route,
  navigation,
}: ScreenProps<'MeasureColor'>): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useSession();
  const { isBusy, pickPhoto } = usePhotoPicker();
  const { updateMarker } = useCollectionActions();
  const { showUndo } = useSnackbar();
  const marker = resolveMarker(useCatalog(), route.params.markerId);
  const ownedMarker = useRecord('ownedMarkers', marker.id);
  const photoName = ownedMarker?.swatchPhotoName;
  const storedPhoto = useStoredPhoto(photoName);

  // Undo can remove the marker, which leaves no record to hold a swatch photo.
  useEffect(() => {
    if (!ownedMarker) {
      navigation.goBack();
    }
  }, [ownedMarker, navigation]);

  async function replaceSwatchPhoto(source: PhotoSource): Promise<void> {
    const swatchPhotoName = await pickPhoto(source, photoStore.savePhoto);
    if (!swatchPhotoName) {
      return;
    }
    const change = updateMarker(marker.id, { swatchPhotoName });
    // A first photo replaces nothing, and the snackbar would cover the measuring instructions.
    if (photoName) {
      showUndo(t('photos.saved'), change);
    }
  }

  const title = t('measuredColor.title', { code: marker.code });
  if (isBusy || storedPhoto.status === 'loading') {
    return (
      <StackScreen title={title}>
        <LoadingState message={t('photos.reading')} />
      </StackScreen>
    );
  }
  if (storedPhoto.status === 'loaded') {
    return (
      <StackScreen
        title={title}
        actions={
          <NewPhotoButton label={t('measuredColor.newPhoto')} onSelect={replaceSwatchPhoto} />
        }
        isFullWidth
      >
        <InkMeasurer marker={marker} photo={storedPhoto.photo} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title={title}>
      <ScrollContent>
        <EmptyState
          title={t('measuredColor.intro.title')}
          message={t(
            storedPhoto.status === 'unreadable'
              ? 'photos.errors.unreadable'
              : 'measuredColor.intro.message',
          )}
          illustration={<SwatchIllustration inkHex={marker.hex} />}
        >
          <PhotoSourceButtons onSelect={replaceSwatchPhoto} />
          <Button
            variant="text"
            label={t('measuredColor.intro.wholeChart')}
            onPress={() => navigation.replace('ChartReader')}
          />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
