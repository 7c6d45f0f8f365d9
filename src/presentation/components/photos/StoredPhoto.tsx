import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { useSession } from '../../store/contexts';
import { Box, type BoxProps } from '../common/Box';
import { Icon } from '../common/Icon';

interface StoredPhotoProps extends BoxProps {
  photoName: string;
  label: string;
  /** Shows the cached 320 px version. Lists must use it. */
  isThumbnail?: boolean;
  resizeMode?: 'cover' | 'contain';
}

/** `uri` is undefined for a photo whose file is missing or unreadable. */
interface LoadedPhoto {
  photoName: string;
  uri?: string;
}

/** A photo from the photo store. Set its size with Box props. */
export function StoredPhoto({
  photoName,
  label,
  isThumbnail,
  resizeMode = 'cover',
  ...boxProps
}: StoredPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { photoStore } = useSession();
  const [loadedPhoto, setLoadedPhoto] = useState<LoadedPhoto>();

  useEffect(() => {
    let isCurrent = true;
    const pendingUri = isThumbnail
      ? photoStore.loadThumbnailUri(photoName, () => isCurrent)
      : Promise.resolve(photoStore.getPhotoUri(photoName));
    pendingUri.then(uri => isCurrent && setLoadedPhoto({ photoName, uri }));
    return () => {
      isCurrent = false;
    };
  }, [photoStore, photoName, isThumbnail]);

  // A recycled list row keeps its state, which may still describe the previous photo.
  const photo = loadedPhoto?.photoName === photoName ? loadedPhoto : undefined;
  const isMissing = photo !== undefined && photo.uri === undefined;
  return (
    <Box
      accessible
      role="img"
      aria-label={isMissing ? t('photos.missing') : label}
      alignItems="center"
      justifyContent="center"
      borderRadius="swatch"
      overflow="hidden"
      backgroundColor="surfaceRaised"
      {...boxProps}
    >
      {isMissing && <Icon icon={ImageOff} color="textMuted" />}
      {photo?.uri ? (
        <Image
          source={{ uri: photo.uri }}
          resizeMode={resizeMode}
          onError={() => setLoadedPhoto({ photoName })}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </Box>
  );
}
