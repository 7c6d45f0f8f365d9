import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import examplePhoto from '../../../data/content/examplePhoto.json';
import { type DecodedPhoto, decodePhoto } from '../../../data/photos/decodePhoto';
import type { PhotoSource } from '../../../domain/ports/imagePicker';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { Box } from '../common/Box';
import { IconButton } from '../common/IconButton';
import { LoadingState } from '../common/LoadingState';
import { TabScreen } from '../common/TabScreen';
import { MatchIntro } from './MatchIntro';
import { PhotoMatcher } from './PhotoMatcher';

/** Holds the only reference to the photo, so unmounting it releases the pixels. */
export function MatchWorkspace(): ReactElement {
  const { t } = useTranslation();
  const { isBusy, pickPhoto, openPhoto } = usePhotoPicker();
  const [photo, setPhoto] = useState<DecodedPhoto>();
  const [photoNumber, setPhotoNumber] = useState(0);

  /** A cancelled or failed pick keeps the current photo. */
  function showPhoto(nextPhoto: DecodedPhoto | undefined): void {
    if (nextPhoto) {
      setPhoto(nextPhoto);
      setPhotoNumber(photoNumber + 1);
    }
  }

  function loadPhoto(source: PhotoSource): void {
    pickPhoto(source, decodePhoto).then(showPhoto);
  }

  const actions = photo && (
    <>
      <IconButton icon={Camera} label={t('photos.takePhoto')} onPress={() => loadPhoto('camera')} />
      <IconButton
        icon={ImageIcon}
        label={t('photos.choosePhoto')}
        onPress={() => loadPhoto('gallery')}
      />
    </>
  );

  return (
    <TabScreen title={t('app.tabs.match')} actions={actions}>
      <Box flex={1}>
        <Box flex={1} collapsable={false} aria-hidden={isBusy}>
          {photo ? (
            <PhotoMatcher key={photoNumber} photo={photo} />
          ) : (
            <MatchIntro
              onPickPhoto={loadPhoto}
              onOpenExample={() => openPhoto(examplePhoto.uri, decodePhoto).then(showPhoto)}
            />
          )}
        </Box>
        {isBusy && (
          <Box backgroundColor="background" style={StyleSheet.absoluteFill}>
            <LoadingState message={t('photos.reading')} />
          </Box>
        )}
      </Box>
    </TabScreen>
  );
}
