import { errorCodes, viewDocument } from '@react-native-documents/viewer';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { getErrorCode } from '../../utils/errorCodes';
import type { SharingGateway } from '../files';
import { nativeFileSystem } from './nativeFileSystem';

// Files are shared in place, because a copy in the cache directory would outlive sign-out.
async function shareFile(path: string, mimeType: string): Promise<void> {
  const url = await nativeFileSystem.getFileUri(path);
  await Share.open({ url, type: mimeType, failOnCancel: false });
}

export const nativeSharing: SharingGateway = {
  shareFile,
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async viewFile(path, mimeType) {
    try {
      await viewDocument({ uri: await nativeFileSystem.getFileUri(path), mimeType });
    } catch (error) {
      if (getErrorCode(error) !== errorCodes.UNABLE_TO_OPEN_FILE_TYPE) {
        throw error;
      }
      // Android has no built-in PDF viewer.
      await shareFile(path, mimeType);
    }
  },
  openUrl: url => Linking.openURL(url),
};
