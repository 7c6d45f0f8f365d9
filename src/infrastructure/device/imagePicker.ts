import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../../domain/ports/imagePicker';

export const imagePicker: ImagePicker = {
  async pickImage(source, maxSize) {
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const response = await launchPicker({
      mediaType: 'photo',
      maxWidth: maxSize,
      maxHeight: maxSize,
      quality: 0.9,
    });
    if (response.didCancel) {
      return { status: 'cancelled' };
    }
    if (response.errorCode === 'camera_unavailable') {
      return { status: 'cameraUnavailable' };
    }
    // iOS returns an asset with width 0 when the gallery fails to load it.
    const asset = response.assets?.[0];
    return asset?.uri && asset.width
      ? { status: 'picked', uri: asset.uri }
      : { status: 'unreadable' };
  },
};
