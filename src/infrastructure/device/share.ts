import { Platform } from 'react-native';
import NativeShare, { type ShareOptions } from 'react-native-share';
import type { Share, ShareOutcome } from '../../domain/ports/share';
import { convertPathToUri } from './fileUri';

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await NativeShare.open({ ...options, failOnCancel: false });
  if (Platform.OS === 'android') {
    return 'unknown';
  }
  return success ? 'completed' : 'cancelled';
}

export const share: Share = {
  shareText: text => openShareSheet({ message: text }),
  shareFile: ({ path, mimeType }) =>
    openShareSheet({ url: convertPathToUri(path), type: mimeType }),
};
