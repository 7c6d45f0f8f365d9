import { Linking, Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { CameraPermission } from '../../domain/ports/imagePicker';

export const cameraPermission: CameraPermission = {
  async requestAccess() {
    // Android hands the capture to the camera app, which needs no permission from this one.
    if (Platform.OS === 'android') {
      return true;
    }
    // UNAVAILABLE means that there is no camera, which the picker reports itself.
    const status = await request(PERMISSIONS.IOS.CAMERA);
    return status === RESULTS.GRANTED || status === RESULTS.UNAVAILABLE;
  },
  openSettings: () => Linking.openSettings(),
};
