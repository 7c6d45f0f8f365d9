import { Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { cameraPermission } from './cameraPermission';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-permissions', () => ({
  request: jest.fn(),
  PERMISSIONS: { IOS: {} },
  RESULTS: { GRANTED: 'granted', UNAVAILABLE: 'unavailable' },
}));

test.each([
  ['ios', 'granted', true],
  ['ios', 'blocked', false],
  ['ios', 'unavailable', true],
  ['android', 'blocked', true],
])('on %s with status %s, access is %s', async (platform, status, expectedAccess) => {
  Platform.OS = platform;
  request.mockResolvedValue(status);

  expect(await cameraPermission.requestAccess()).toBe(expectedAccess);
});
