import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test.each([
  [{ assets: [{ uri: 'file:///photo.jpg', width: 10 }] }, 'picked'],
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  [{ errorCode: 'others' }, 'unreadable'],
  [{ assets: [{ uri: 'file:///photo.jpg', width: 0 }] }, 'unreadable'],
])('maps the response %j to %s', async (response, expectedStatus) => {
  launchImageLibrary.mockResolvedValue(response);

  expect((await imagePicker.pickImage('gallery', 1600)).status).toBe(expectedStatus);
});

test('limits both sides, because the library ignores one limit alone', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await imagePicker.pickImage('camera', 1600);

  expect(launchCamera).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600 }),
  );
});
