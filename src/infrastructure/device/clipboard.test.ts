import NativeClipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

test.each([
  ['E00', 'E00'],
  ['null', ''],
])('reads the native value %j as %j', async (nativeValue, expectedText) => {
  NativeClipboard.getString.mockResolvedValue(nativeValue);

  expect(await clipboard.readText()).toBe(expectedText);
});
