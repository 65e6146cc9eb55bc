import { viewDocument } from '@react-native-documents/viewer';
import { Linking } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type { SharingGateway } from '../files';

/** The libraries' Android FileProviders expose the cache directory, and not the private one. */
async function copyToCacheDirectory(path: string): Promise<string> {
  const { fs } = BlobUtil;
  const cachePath = `${fs.dirs.CacheDir}/${path.split('/').at(-1)}`;
  if (await fs.exists(cachePath)) {
    await fs.unlink(cachePath);
  }
  await fs.cp(`${fs.dirs.DocumentDir}/${path}`, cachePath);
  return `file://${encodeURI(cachePath)}`;
}

export const nativeSharing: SharingGateway = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: await copyToCacheDirectory(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async viewFile(path, mimeType) {
    await viewDocument({ uri: await copyToCacheDirectory(path), mimeType });
  },
  openUrl: url => Linking.openURL(url),
};
