import { Platform } from 'react-native';
import NativeShare from 'react-native-share';
import { share } from './share';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test.each([
  ['ios', true, 'completed'],
  ['ios', false, 'cancelled'],
  ['android', true, 'unknown'],
])('on %s with success %s, the outcome is %s', async (platform, success, expectedOutcome) => {
  Platform.OS = platform;
  NativeShare.open.mockResolvedValue({ success });

  expect(await share.shareText('text')).toBe(expectedOutcome);
});
