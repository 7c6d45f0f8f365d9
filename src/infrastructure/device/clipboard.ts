import NativeClipboard from '@react-native-clipboard/clipboard';
import type { Clipboard } from '../../domain/ports/system';

export const clipboard: Clipboard = {
  async readText() {
    // Android returns the string "null" for a clip that is not text.
    const text = await NativeClipboard.getString();
    return text === 'null' ? '' : text;
  },
  writeText: async text => NativeClipboard.setString(text),
};
