import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoResult } from '../../../data/photos/photoPipeline';
import type { Size } from '../../hooks/useLayoutSize';
import { useSession } from '../../store/contexts';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { LoadingState } from '../common/LoadingState';
import { ScrollContent } from '../common/ScrollContent';
import { ZoomablePhoto, type ZoomablePhotoProps } from './ZoomablePhoto';

interface FullScreenPhotoProps extends Pick<ZoomablePhotoProps, 'label' | 'onSwipe'> {
  photoName: string;
}

/** Reads the size of a stored photo, which zooming needs. Give each photo its own `key`. */
export function FullScreenPhoto({ photoName, ...photoProps }: FullScreenPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { photoPipeline, photoStore } = useSession();
  const [sizeResult, setSizeResult] = useState<PhotoResult<Size>>();

  useEffect(() => {
    photoPipeline
      .openPhoto(photoStore.getPhotoUri(photoName), async ({ width, height }) => ({
        width,
        height,
      }))
      .then(setSizeResult);
  }, [photoPipeline, photoStore, photoName]);

  if (!sizeResult) {
    return <LoadingState message={t('photos.reading')} />;
  }
  if (sizeResult.status !== 'processed') {
    return (
      <ScrollContent>
        <EmptyState
          title={t('photos.missing')}
          message={t('diary.photos.missingMessage')}
          illustration={<Icon icon={ImageOff} size={56} color="textMuted" />}
        />
      </ScrollContent>
    );
  }
  return (
    <ZoomablePhoto
      {...photoProps}
      uri={photoStore.getPhotoUri(photoName)}
      imageSize={sizeResult.value}
    />
  );
}
