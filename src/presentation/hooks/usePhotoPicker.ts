import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImageProcessor, PhotoFailure, PhotoResult } from '../../data/photos/photoPipeline';
import type { PhotoSource } from '../../domain/ports/imagePicker';
import { useSession } from '../store/contexts';
import { useConfirmation } from './useConfirmation';
import { useSnackbar } from './useSnackbar';

/** Both functions explain any failure to the user, and resolve to undefined unless they succeed. */
export interface PhotoPicker {
  isBusy: boolean;
  pickPhoto<Value>(
    source: PhotoSource,
    processImage: ImageProcessor<Value>,
  ): Promise<Value | undefined>;
  openPhoto<Value>(uri: string, processImage: ImageProcessor<Value>): Promise<Value | undefined>;
}

export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const { photoPipeline, services } = useSession();
  const { showMessage } = useSnackbar();
  const requestConfirmation = useConfirmation();
  const [isBusy, setIsBusy] = useState(false);
  // A second tap can arrive before `isBusy` has been rendered.
  const isJobRunning = useRef(false);

  async function reportFailure(failure: PhotoFailure): Promise<void> {
    if (failure !== 'permissionDenied') {
      showMessage(t(`photos.errors.${failure}`));
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      icon: CameraOff,
      title: t('photos.permission.title'),
      message: t('photos.permission.message'),
      confirmLabel: t('photos.permission.openSettings'),
    });
    if (shouldOpenSettings) {
      await services.cameraPermission.openSettings();
    }
  }

  async function runJob<Value>(job: () => Promise<PhotoResult<Value>>): Promise<Value | undefined> {
    if (isJobRunning.current) {
      return undefined;
    }
    isJobRunning.current = true;
    setIsBusy(true);
    const result = await job();
    isJobRunning.current = false;
    setIsBusy(false);
    if (result.status === 'processed') {
      return result.value;
    }
    if (result.status !== 'cancelled') {
      reportFailure(result.status);
    }
    return undefined;
  }

  return {
    isBusy,
    pickPhoto: (source, processImage) =>
      runJob(() => photoPipeline.pickPhoto(source, processImage)),
    openPhoto: (uri, processImage) => runJob(() => photoPipeline.openPhoto(uri, processImage)),
  };
}
